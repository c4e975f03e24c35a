import { boolean, constantFrom, double, integer, oneof, option, record } from 'fast-check';

import { getFieldRange } from '../../src/utils/profiles/fieldRanges';
import { DEFAULT_SETUP } from '../../src/utils/profiles/setup';
import { BIKE_TYPES, RIM_TYPES, SURFACES, TIRE_SYSTEMS } from '../../src/utils/profiles/types';
import { createProfiles } from '../fixtures/profiles';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 2000 };

/** Uniform within the range, with extra weight on both bounds. */
function createNumberArbitrary({ min, max }) {
  const uniform = integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
  return oneof(
    { arbitrary: uniform, weight: 8 },
    constantFrom(min, max),
    double({ min, max, noNaN: true }),
  );
}

/** Any valid profile. */
export const profileArbitrary = constantFrom(...BIKE_TYPES).chain((bikeType) => {
  const createField = (field) =>
    createNumberArbitrary(getFieldRange(field, { ...DEFAULT_SETUP, bikeType }));
  const luggageShare = option(createNumberArbitrary({ min: 0, max: 0.5 }), { nil: 0, freq: 2 });
  return record({
    tireSystem: constantFrom(...TIRE_SYSTEMS),
    hasTube: boolean(),
    rimType: constantFrom(...RIM_TYPES),
    surface: constantFrom(...SURFACES),
    wet: boolean(),
    rimInnerWidthMm: createField('rimInnerWidthMm'),
    frontWidthMm: createField('frontWidthMm').map(Math.round),
    rearWidthMm: createField('rearWidthMm'),
    totalWeightKg: createField('totalWeightKg'),
    rideTempC: option(createField('rideTempC')),
    pumpTempC: option(createField('pumpTempC')),
    fineTuneFrontBar: createField('fineTuneFrontBar'),
    fineTuneRearBar: createField('fineTuneRearBar'),
    printedMaxBar: option(createField('printedMaxBar')),
    frontShare: luggageShare,
    rearShare: luggageShare,
  }).map(({ frontShare, rearShare, ...setup }) => {
    const capacityKg = 150 - setup.totalWeightKg;
    return createProfiles([
      {
        ...setup,
        bikeType,
        frontLuggageKg: capacityKg * frontShare,
        rearLuggageKg: capacityKg * rearShare,
      },
    ])[0];
  });
});
