import type { TFunction } from 'i18next';

import { roundToDigits, roundToStep } from '../numbers';
import type { Language, Settings } from '../settings';
import { convertFromMetric, getUnitSymbol, type Unit } from '../units';

/** The translator and the settings that decide how a value is worded. */
export interface TextContext extends Pick<
  Settings,
  'language' | 'pressureUnit' | 'weightUnit' | 'tempUnit'
> {
  t: TFunction;
}

// Intl.NumberFormat is not used: on Hermes its output varies with the OS version.
const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', de: ',', es: ',', fr: ',' };

function localizeDigits(digits: string, language: Language): string {
  return digits.replace('.', DECIMAL_SEPARATORS[language]).replace('-', '−');
}

/** Formats `value` with exactly `fractionDigits` fraction digits. */
export function formatFixed(value: number, fractionDigits: number, language: Language): string {
  return localizeDigits(roundToDigits(value, fractionDigits).toFixed(fractionDigits), language);
}

/** Formats `value` without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits: number, language: Language): string {
  return localizeDigits(String(roundToDigits(value, maxFractionDigits)), language);
}

/** Joins with a no-break space, so that a line never ends between a number and its unit. */
export function appendUnit(numberText: string, unit: Unit): string {
  return `${numberText}\u00A0${getUnitSymbol(unit)}`;
}

/** Formats an input, such as `75 kg`. Recommended pressures use formatPressure.ts instead. */
export function formatQuantity(metricValue: number, unit: Unit, language: Language): string {
  const maxFractionDigits = unit === 'bar' ? 2 : 1;
  return appendUnit(
    formatNumber(convertFromMetric(metricValue, unit), maxFractionDigits, language),
    unit,
  );
}

/** Formats a change with its sign, such as `+2 kg`. */
export function formatDifference(metricValue: number, unit: Unit, language: Language): string {
  return `${metricValue > 0 ? '+' : ''}${formatQuantity(metricValue, unit, language)}`;
}

/** Rounds to the 0.05 inch steps that sidewalls use: 57 mm is `2.25″`. */
export function formatInches(widthMm: number, language: Language): string {
  const inches = roundToStep(convertFromMetric(widthMm, 'in'), 0.05);
  return `${formatNumber(inches, 2, language)}${getUnitSymbol('in')}`;
}

/** Joins per-wheel texts as `front / rear`, or gives one text if they are equal. */
export function joinWheelTexts(texts: string[]): string {
  return [...new Set(texts)].join(' / ');
}
