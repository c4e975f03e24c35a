import type { Wheel } from '../profiles/types';

export type UpperLimitKind = 'clampMax' | 'hooklessCap' | 'printedMax';
export type Warning = 'clampMin' | UpperLimitKind | 'pinch';

export interface UpperLimit {
  kind: UpperLimitKind;
  bar: number;
}

export type MultiplierId = 'rimProtection' | 'tireSystem' | 'surface' | 'wet';

/** One step of the calculation. `value`, in `unit`, is the result after the step. */
export type Step = { value: number } & (
  | { id: 'load'; unit: 'kg'; totalWeightKg: number; share: number }
  | { id: 'luggage'; unit: 'kg'; luggageKg: number }
  | { id: 'effectiveWidth'; unit: 'mm'; nominalMm: number; rimMm: number; referenceRimMm: number }
  | { id: 'basePressure'; unit: 'bar' }
  | { id: MultiplierId; unit: 'bar'; multiplier: number }
  | { id: 'fineTune'; unit: 'bar'; offsetBar: number }
  | { id: 'minimum'; unit: 'bar'; minimumBar: number }
  | { id: 'upperLimit' | 'upperLimitAtPump'; unit: 'bar'; limit: UpperLimit }
  | { id: 'temperature'; unit: 'bar'; pumpTempC: number; rideTempC: number }
);

/** All pressures are unrounded gauge pressures. */
export interface WheelResult {
  /** What to pump, at the pump temperature. */
  pumpBar: number;
  /** What `pumpBar` becomes at the ride temperature. */
  rideBar: number;
  /** The highest pump pressure that stays within `upperLimit` at both temperatures. */
  maxPumpBar: number;
  rangeLowBar: number;
  rangeHighBar: number;
  /** The ride pressure before any limit. */
  targetBar: number;
  minimumBar: number;
  upperLimit: UpperLimit;
  warnings: Warning[];
  /** Both wheels have the same step ids in the same order. */
  steps: Step[];
}

export type PressureResult = Record<Wheel, WheelResult>;
