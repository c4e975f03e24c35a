import { floorToStep, roundToStep } from '../numbers';
import type { BikeType } from '../profiles/types';
import type { PressureUnit } from '../settings';
import { convertFromMetric } from '../units';

export interface PressurePrecision {
  unit: PressureUnit;
  step: number;
  fractionDigits: number;
}

/** Fat bikes use half steps, because 0.1 bar is a large part of their pressure. */
export function getDisplayPrecision(unit: PressureUnit, bikeType: BikeType): PressurePrecision {
  if (bikeType === 'fat') {
    return unit === 'bar'
      ? { unit, step: 0.05, fractionDigits: 2 }
      : { unit, step: 0.5, fractionDigits: 1 };
  }
  return unit === 'bar'
    ? { unit, step: 0.1, fractionDigits: 1 }
    : { unit, step: 1, fractionDigits: 0 };
}

/** Converts `bar` and rounds it to the nearest step, but down where that would exceed `maxBar`. */
export function roundPressure(
  bar: number,
  maxBar: number,
  { unit, step }: PressurePrecision,
): number {
  return Math.min(
    roundToStep(convertFromMetric(bar, unit), step),
    floorToStep(convertFromMetric(maxBar, unit), step),
  );
}
