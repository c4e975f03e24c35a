import { appendUnit, formatNumber, type TextContext } from './formatNumber';
import type { InputRules, InputValidation } from '../profiles/validateInput';

/** Returns null for valid text. Each error names the valid range in the rider's unit. */
export function describeInputError(
  { status }: InputValidation,
  { scale, format }: InputRules,
  { t, language }: TextContext,
): string | null {
  if (status === 'valid' || status === 'empty') return null;
  const range = {
    min: formatNumber(scale.min, scale.fractionDigits, language),
    max: appendUnit(formatNumber(scale.max, scale.fractionDigits, language), scale.unit),
  };
  if (format === 'decimal') return t('field.rangeError', range);
  return status === 'unreadable'
    ? t('field.tireSizeError', range)
    : t('field.tireRangeError', range);
}
