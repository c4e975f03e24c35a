import { ceilToStep, clamp, floorToStep, roundToDigits } from '../numbers';
import type { Settings } from '../settings';
import { convertFromMetric, convertToMetric, type Unit } from '../units';
import { getFieldRange, type NumericField } from './fieldRanges';
import type { BikeSetup } from './types';

type UnitSettings = Pick<Settings, 'pressureUnit' | 'weightUnit' | 'tempUnit'>;

/** How a numeric field is edited. Values are in `unit`, except for the two metric bounds. */
export interface InputScale {
  unit: Unit;
  step: number;
  fractionDigits: number;
  min: number;
  max: number;
  metricMin: number;
  metricMax: number;
}

function getResolution(
  field: NumericField,
  { pressureUnit, weightUnit, tempUnit }: UnitSettings,
): Pick<InputScale, 'unit' | 'step' | 'fractionDigits'> {
  const isBar = pressureUnit === 'bar';
  switch (field) {
    case 'totalWeightKg':
    case 'frontLuggageKg':
    case 'rearLuggageKg':
      return { unit: weightUnit, step: 1, fractionDigits: 1 };
    case 'frontWidthMm':
    case 'rearWidthMm':
    case 'rimInnerWidthMm':
      return { unit: 'mm', step: 1, fractionDigits: 1 };
    case 'rideTempC':
    case 'pumpTempC':
      return { unit: tempUnit, step: 1, fractionDigits: 1 };
    case 'fineTuneFrontBar':
    case 'fineTuneRearBar':
      return { unit: pressureUnit, step: isBar ? 0.05 : 1, fractionDigits: isBar ? 2 : 0 };
    case 'printedMaxBar':
      return { unit: pressureUnit, step: isBar ? 0.1 : 1, fractionDigits: isBar ? 2 : 1 };
  }
}

export function getInputScale(
  field: NumericField,
  setup: BikeSetup,
  units: UnitSettings,
): InputScale {
  const resolution = getResolution(field, units);
  const { min, max } = getFieldRange(field, setup);
  const convertBound = (metricBound: number): number => {
    const bound = convertFromMetric(metricBound, resolution.unit);
    // Pound bounds are integers: 40 to 150 kg is 88 to 330 lb.
    return resolution.unit === 'lb'
      ? floorToStep(bound, 1)
      : roundToDigits(bound, resolution.fractionDigits);
  };
  return {
    ...resolution,
    min: convertBound(min),
    max: convertBound(max),
    metricMin: min,
    metricMax: max,
  };
}

export function convertToInputValue(metricValue: number, scale: InputScale): number {
  // 88 lb is stored as the 40 kg minimum, which must not read back as 88.2 lb.
  if (metricValue <= scale.metricMin) return scale.min;
  return clamp(
    roundToDigits(convertFromMetric(metricValue, scale.unit), scale.fractionDigits),
    scale,
  );
}

export function convertToStoredValue(inputValue: number, scale: InputScale): number {
  return clamp(convertToMetric(inputValue, scale.unit), {
    min: scale.metricMin,
    max: scale.metricMax,
  });
}

/** Returns the metric value of the next multiple of `scale.step` in `direction`. */
export function stepStoredValue(metricValue: number, direction: 1 | -1, scale: InputScale): number {
  const alignToStep = direction === 1 ? floorToStep : ceilToStep;
  const nextValue = alignToStep(
    convertToInputValue(metricValue, scale) + direction * scale.step,
    scale.step,
  );
  return convertToStoredValue(clamp(nextValue, scale), scale);
}
