import { isInRange, type Range } from '../numbers';
import type { BikeSetup, BikeType } from './types';

const WEIGHT_RANGE_KG: Range = { min: 40, max: 150 };
const FINE_TUNE_RANGE_BAR: Range = { min: -0.5, max: 0.5 };
const RIM_WIDTH_RANGE_MM: Range = { min: 13, max: 100 };
const TEMPERATURE_RANGE_C: Range = { min: -20, max: 45 };

export const TIRE_WIDTH_RANGES_MM: Record<BikeType, Range> = {
  road: { min: 20, max: 40 },
  gravel: { min: 32, max: 60 },
  mtb: { min: 50, max: 76 },
  fat: { min: 90, max: 127 },
};

/** Each minimum rejects a bar figure that was typed as PSI. */
const PRINTED_MAX_RANGES_BAR: Record<BikeType, Range> = {
  road: { min: 2, max: 12 },
  gravel: { min: 1, max: 12 },
  mtb: { min: 1, max: 12 },
  fat: { min: 0.5, max: 12 },
};

const NUMERIC_FIELDS = [
  'totalWeightKg',
  'frontLuggageKg',
  'rearLuggageKg',
  'frontWidthMm',
  'rearWidthMm',
  'rimInnerWidthMm',
  'rideTempC',
  'pumpTempC',
  'fineTuneFrontBar',
  'fineTuneRearBar',
  'printedMaxBar',
] as const;

export type NumericField = (typeof NUMERIC_FIELDS)[number];

/** Returns the valid metric range of `field`. Inputs, stored files and backups all use it. */
export function getFieldRange(field: NumericField, setup: BikeSetup): Range {
  const { totalWeightKg, frontLuggageKg, rearLuggageKg } = setup;
  switch (field) {
    case 'totalWeightKg':
      return { ...WEIGHT_RANGE_KG, max: WEIGHT_RANGE_KG.max - frontLuggageKg - rearLuggageKg };
    case 'frontLuggageKg':
      return { min: 0, max: Math.max(0, WEIGHT_RANGE_KG.max - totalWeightKg - rearLuggageKg) };
    case 'rearLuggageKg':
      return { min: 0, max: Math.max(0, WEIGHT_RANGE_KG.max - totalWeightKg - frontLuggageKg) };
    case 'frontWidthMm':
    case 'rearWidthMm':
      return TIRE_WIDTH_RANGES_MM[setup.bikeType];
    case 'rimInnerWidthMm':
      return RIM_WIDTH_RANGE_MM;
    case 'rideTempC':
    case 'pumpTempC':
      return TEMPERATURE_RANGE_C;
    case 'fineTuneFrontBar':
    case 'fineTuneRearBar':
      return FINE_TUNE_RANGE_BAR;
    case 'printedMaxBar':
      return PRINTED_MAX_RANGES_BAR[setup.bikeType];
  }
}

export function isFieldInRange(field: NumericField, setup: BikeSetup): boolean {
  const value = setup[field];
  return value === null || isInRange(value, getFieldRange(field, setup));
}

export function areFieldsInRange(setup: BikeSetup): boolean {
  return NUMERIC_FIELDS.every((field) => isFieldInRange(field, setup));
}
