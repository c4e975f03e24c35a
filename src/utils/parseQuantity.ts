import { normalizeTypedText, parseDecimal } from './parseDecimal';
import type { Unit } from './units';

/** Parses a number that may be followed by `unit`, as in a pasted `75 kg`, `165 lbs` or `5 °C`. */
export function parseQuantity(text: string, unit: Unit): number | null {
  return parseDecimal(normalizeTypedText(text).replace(new RegExp(`°? ?(${unit}s?)?$`, 'i'), ''));
}
