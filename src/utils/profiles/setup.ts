import { isFieldInRange } from './fieldRanges';
import type { BikeSetup, BikeType } from './types';
import coefficients from '../pressure/coefficients.json';

const DEFAULT_TIRE_WIDTHS_MM: Record<BikeType, number> = {
  road: 25,
  gravel: 40,
  mtb: 60,
  fat: 102,
};

/** A new profile's setup. Each value is also available without Pro. */
export const DEFAULT_SETUP: BikeSetup = {
  bikeType: 'road',
  tireSystem: 'clincher',
  hasTube: true,
  rimType: 'hooked',
  rimInnerWidthMm: getReferenceRimMm('road'),
  frontWidthMm: DEFAULT_TIRE_WIDTHS_MM.road,
  rearWidthMm: DEFAULT_TIRE_WIDTHS_MM.road,
  totalWeightKg: 75,
  frontLuggageKg: 0,
  rearLuggageKg: 0,
  surface: 'smooth',
  wet: false,
  rideTempC: null,
  pumpTempC: null,
  fineTuneFrontBar: 0,
  fineTuneRearBar: 0,
  printedMaxBar: null,
};

export function getReferenceRimMm(bikeType: BikeType): number {
  return coefficients.bikeTypes[bikeType].referenceRimMm;
}

export function getLuggageKg(setup: BikeSetup): number {
  return setup.frontLuggageKg + setup.rearLuggageKg;
}

/** A bike type change also resets the rim width, and each field that is invalid for the new type. */
export function applySetupChanges<Setup extends BikeSetup>(
  setup: Setup,
  changes: Partial<BikeSetup>,
): Setup {
  const next: Setup = { ...setup, ...changes };
  if (next.bikeType === setup.bikeType) return next;

  next.rimInnerWidthMm = getReferenceRimMm(next.bikeType);
  for (const field of ['frontWidthMm', 'rearWidthMm'] as const) {
    if (!isFieldInRange(field, next)) next[field] = DEFAULT_TIRE_WIDTHS_MM[next.bikeType];
  }
  if (!isFieldInRange('printedMaxBar', next)) next.printedMaxBar = null;
  return next;
}

export function isFineTuned(setup: BikeSetup): boolean {
  return setup.fineTuneFrontBar !== 0 || setup.fineTuneRearBar !== 0;
}
