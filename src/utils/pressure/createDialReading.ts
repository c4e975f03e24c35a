import type { Recommendation } from '../pro/recommendation';
import type { Wheel } from '../profiles/types';
import type { PressureUnit } from '../settings';
import { convertFromMetric } from '../units';
import coefficients from './coefficients.json';
import { getDisplayPrecision, roundPressure } from './roundPressure';

/** A dial extends past the bike type's maximum, so that its red span is always visible. */
const FULL_SCALE_FACTOR = 1.12;

export interface DialReading {
  value: number;
  rangeLow: number;
  rangeHigh: number;
  /** The span from here to `fullScale` is unsafe. */
  limit: number;
  fullScale: number;
}

/** The values are in `unit`, rounded like their text. Without Pro the range has zero width. */
export function createDialReading(
  { profile, result, isPro }: Recommendation,
  wheel: Wheel,
  unit: PressureUnit,
): DialReading {
  const { pumpBar, rangeLowBar, rangeHighBar, maxPumpBar } = result[wheel];
  const precision = getDisplayPrecision(unit, profile.bikeType);
  const roundValue = (bar: number): number => roundPressure(bar, maxPumpBar, precision);
  return {
    value: roundValue(pumpBar),
    rangeLow: roundValue(isPro ? rangeLowBar : pumpBar),
    rangeHigh: roundValue(isPro ? rangeHighBar : pumpBar),
    limit: roundValue(maxPumpBar),
    fullScale: convertFromMetric(
      coefficients.bikeTypes[profile.bikeType].maximumBar * FULL_SCALE_FACTOR,
      unit,
    ),
  };
}
