import { isInRange } from '../numbers';
import { parseQuantity } from '../parseQuantity';
import { parseTireWidth } from '../parseTireWidth';
import { convertToStoredValue, type InputScale } from './inputScale';

export interface InputRules {
  scale: InputScale;
  /** `tireSize` also accepts sidewall markings such as `700x28c`. */
  format: 'decimal' | 'tireSize';
  isOptional: boolean;
}

/** `parsedValue` is in the scale's unit; `storedValue` is metric. */
export type InputValidation =
  | { status: 'valid'; parsedValue: number; storedValue: number }
  | { status: 'empty'; parsedValue: null; storedValue: null }
  | { status: 'outOfRange'; parsedValue: number }
  | { status: 'missing' | 'unreadable'; parsedValue: null };

/** Validates `text` in the unit in which it was typed. */
export function validateInput(
  text: string,
  { scale, format, isOptional }: InputRules,
): InputValidation {
  if (text.trim() === '') {
    // In a field that counts from zero, such as luggage, empty text means none.
    if (scale.min === 0) return { status: 'valid', parsedValue: 0, storedValue: 0 };
    return isOptional
      ? { status: 'empty', parsedValue: null, storedValue: null }
      : { status: 'missing', parsedValue: null };
  }
  const parsedValue =
    format === 'tireSize' ? parseTireWidth(text) : parseQuantity(text, scale.unit);
  if (parsedValue === null) return { status: 'unreadable', parsedValue };
  if (!isInRange(parsedValue, scale)) return { status: 'outOfRange', parsedValue };
  return { status: 'valid', parsedValue, storedValue: convertToStoredValue(parsedValue, scale) };
}
