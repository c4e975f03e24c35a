import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, else the first Chromium executable on PATH. */
export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset.`,
    );
  }
  return executablePath;
}
