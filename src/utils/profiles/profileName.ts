export const MAX_NAME_LENGTH = 30;

const ZERO_WIDTH_CHARACTERS = /[\u200B-\u200F\u2060]/g;

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function normalizeProfileName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function isValidProfileName(text: string): boolean {
  const name = normalizeProfileName(text);
  const isVisible = name.replace(ZERO_WIDTH_CHARACTERS, '').trim() !== '';
  return isVisible && countCharacters(name) <= MAX_NAME_LENGTH;
}

/** Truncates `name` so that the result, with `suffix`, is at most MAX_NAME_LENGTH long. */
export function appendNameSuffix(name: string, suffix: string): string {
  const availableLength = MAX_NAME_LENGTH - countCharacters(suffix) - 1;
  return normalizeProfileName(`${Array.from(name).slice(0, availableLength).join('')} ${suffix}`);
}
