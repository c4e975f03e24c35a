import { appendUnit, formatNumber, type TextContext } from './formatNumber';
import type { InputScale } from '../profiles/inputScale';
import type { InputRules, InputValidation } from '../profiles/validateInput';
import type { Language } from '../settings';

/** Returns the interpolation values for a text that names the valid range. */
export function formatInputRange(
  scale: InputScale,
  language: Language,
): { min: string; max: string } {
  return {
    min: formatNumber(scale.min, scale.fractionDigits, language),
    max: appendUnit(formatNumber(scale.max, scale.fractionDigits, language), scale.unit),
  };
}

/** Returns null for valid text. Each error names the valid range in the rider's unit. */
export function describeInputError(
  { status }: InputValidation,
  { scale, format }: InputRules,
  { t, language }: TextContext,
): string | null {
  if (status === 'valid' || status === 'empty') return null;
  const range = formatInputRange(scale, language);
  if (format === 'decimal') return t('field.rangeError', range);
  return status === 'unreadable'
    ? t('field.tireSizeError', range)
    : t('field.tireRangeError', range);
}
