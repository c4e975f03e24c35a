import { DEFAULT_SETUP, getReferenceRimMm } from '../profiles/setup';
import type { BikeSetup, Profile } from '../profiles/types';

type SetupField = keyof BikeSetup;

const FREE_FIELDS: SetupField[] = ['totalWeightKg', 'frontWidthMm', 'rearWidthMm', 'printedMaxBar'];

const PRO_FIELDS = (Object.keys(DEFAULT_SETUP) as SetupField[]).filter(isProField);

export function isProField(field: SetupField): boolean {
  return !FREE_FIELDS.includes(field);
}

export function isProValue<Field extends SetupField>(
  field: Field,
  value: BikeSetup[Field],
): boolean {
  return isProField(field) && value !== DEFAULT_SETUP[field];
}

/**
 * Returns `profile` as it is calculated without Pro. Bike type, tire system, tube, rim type and
 * luggage stay, because they decide the safe pressure: a fat bike must never get a road value.
 */
export function applyFreeMode(profile: Profile): Profile {
  const { surface, wet, rideTempC, pumpTempC, fineTuneFrontBar, fineTuneRearBar } = DEFAULT_SETUP;
  const rimInnerWidthMm = getReferenceRimMm(profile.bikeType);
  return {
    ...profile,
    rimInnerWidthMm,
    surface,
    wet,
    rideTempC,
    pumpTempC,
    fineTuneFrontBar,
    fineTuneRearBar,
  };
}

/** Whether `profiles` hold anything that can be entered only with Pro. */
export function containsProData(profiles: Profile[]): boolean {
  return (
    profiles.length > 1 ||
    profiles.some((profile) => PRO_FIELDS.some((field) => isProValue(field, profile[field])))
  );
}
