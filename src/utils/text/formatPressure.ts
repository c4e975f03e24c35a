import { appendUnit, formatFixed, joinWheelTexts, type TextContext } from './formatNumber';
import { getDisplayPrecision, roundPressure } from '../pressure/roundPressure';
import type { Recommendation } from '../pro/recommendation';
import { type BikeSetup, type BikeType, type Wheel, WHEELS } from '../profiles/types';

type PressureFormat = Pick<TextContext, 'language' | 'pressureUnit'>;

/** Formats `bar` without its unit. The text never exceeds `maxBar`. */
export function formatPressure(
  bar: number,
  maxBar: number,
  bikeType: BikeType,
  { language, pressureUnit }: PressureFormat,
): string {
  const precision = getDisplayPrecision(pressureUnit, bikeType);
  return formatFixed(roundPressure(bar, maxBar, precision), precision.fractionDigits, language);
}

/** Formats the value to pump without its unit. Every screen and the widgets use this text. */
export function formatPumpValue(
  { profile, result }: Recommendation,
  wheel: Wheel,
  format: PressureFormat,
): string {
  return formatPressure(result[wheel].pumpBar, result[wheel].maxPumpBar, profile.bikeType, format);
}

export function formatPumpPressure(
  recommendation: Recommendation,
  wheel: Wheel,
  format: PressureFormat,
): string {
  return appendUnit(formatPumpValue(recommendation, wheel, format), format.pressureUnit);
}

export function formatPressureRange(
  { profile, result }: Recommendation,
  wheel: Wheel,
  format: PressureFormat,
): string {
  const { rangeLowBar, rangeHighBar, maxPumpBar } = result[wheel];
  const bounds = [rangeLowBar, rangeHighBar].map((bar) =>
    formatPressure(bar, maxPumpBar, profile.bikeType, format),
  );
  return appendUnit([...new Set(bounds)].join('–'), format.pressureUnit);
}

/** Example: `4.0 / 5.9`. */
export function formatPumpValues(recommendation: Recommendation, format: PressureFormat): string {
  return WHEELS.map((wheel) => formatPumpValue(recommendation, wheel, format)).join(' / ');
}

/** Formats one upper limit per wheel, each rounded down. */
export function formatLimits(
  limitsBar: number[],
  { bikeType }: BikeSetup,
  format: PressureFormat,
): string {
  const texts = limitsBar.map((bar) => formatPressure(bar, bar, bikeType, format));
  return appendUnit(joinWheelTexts(texts), format.pressureUnit);
}
