import { isInRange, listMultiples, type Range } from '../numbers';
import { calculatePressureAtWidth } from './calculatePressure';
import coefficients from './coefficients.json';
import { getFittingRimRange } from './limits';
import type { WheelResult } from './types';
import { TIRE_WIDTH_RANGES_MM } from '../profiles/fieldRanges';
import { type BikeSetup, type Wheel, WHEEL_FIELDS } from '../profiles/types';

export function isClampedToUpperLimit(result: WheelResult): boolean {
  return result.warnings.includes(result.upperLimit.kind);
}

export function fitsRim(widthMm: number, rimInnerWidthMm: number): boolean {
  return isInRange(rimInnerWidthMm, getFittingRimRange(widthMm));
}

/** Returns the tire widths of the setup's bike type that fit its rim, or null if none does. */
export function getFittingTireRange(setup: BikeSetup): Range | null {
  const widths = listMultiples(TIRE_WIDTH_RANGES_MM[setup.bikeType], 1).filter((widthMm) =>
    fitsRim(widthMm, setup.rimInnerWidthMm),
  );
  return widths.length > 0 ? { min: Math.min(...widths), max: Math.max(...widths) } : null;
}

/**
 * Returns the next wider common size that fits `rimWidthMm` and needs no upper limit, or null.
 * `printedMaxBar` still applies to each candidate, because it may be the rim's limit.
 */
export function findWiderTireMm(setup: BikeSetup, wheel: Wheel, rimWidthMm: number): number | null {
  const widerTireMm = coefficients.commonWidthsMm.find(
    (widthMm) =>
      widthMm > setup[WHEEL_FIELDS[wheel].width] &&
      isInRange(widthMm, TIRE_WIDTH_RANGES_MM[setup.bikeType]) &&
      fitsRim(widthMm, rimWidthMm) &&
      !isClampedToUpperLimit(calculatePressureAtWidth(setup, widthMm)[wheel]),
  );
  return widerTireMm ?? null;
}
