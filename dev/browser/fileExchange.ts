import type { FileExchange } from '../../src/api/types';

export const browserFileExchange: FileExchange = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};
