import * as v from 'valibot';

import type { CachedEntitlement } from '../../utils/pro/types';
import { areFieldsInRange } from '../../utils/profiles/fieldRanges';
import { sortProfiles } from '../../utils/profiles/profileList';
import { isValidProfileName, normalizeProfileName } from '../../utils/profiles/profileName';
import {
  BIKE_TYPES,
  type Profile,
  RIM_TYPES,
  SURFACES,
  TIRE_SYSTEMS,
} from '../../utils/profiles/types';
import { ISO_WEEKDAYS, type Reminder, REMINDER_INTERVALS } from '../../utils/reminders/types';
import {
  HEMISPHERES,
  LANGUAGES,
  PRESSURE_UNITS,
  type Settings,
  TEMPERATURE_UNITS,
  WEIGHT_UNITS,
} from '../../utils/settings';

export type Schema<Output> = v.GenericSchema<unknown, Output>;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const profileSchema: Schema<Profile> = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    name: v.pipe(v.string(), v.check(isValidProfileName), v.transform(normalizeProfileName)),
    sortIndex: v.pipe(v.number(), v.integer()),
    bikeType: v.picklist(BIKE_TYPES),
    tireSystem: v.picklist(TIRE_SYSTEMS),
    hasTube: v.boolean(),
    rimType: v.picklist(RIM_TYPES),
    rimInnerWidthMm: v.number(),
    frontWidthMm: v.number(),
    rearWidthMm: v.number(),
    totalWeightKg: v.number(),
    frontLuggageKg: v.number(),
    rearLuggageKg: v.number(),
    surface: v.picklist(SURFACES),
    wet: v.boolean(),
    rideTempC: v.nullable(v.number()),
    pumpTempC: v.nullable(v.number()),
    fineTuneFrontBar: v.number(),
    fineTuneRearBar: v.number(),
    printedMaxBar: v.nullable(v.number()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check((profile) => areFieldsInRange(profile)),
);

export const profileListSchema: Schema<Profile[]> = v.pipe(
  v.array(profileSchema),
  v.check((profiles) => new Set(profiles.map(({ id }) => id)).size === profiles.length),
  v.transform(sortProfiles),
);

export const settingsSchema: Schema<Settings> = v.object({
  pressureUnit: v.picklist(PRESSURE_UNITS),
  weightUnit: v.picklist(WEIGHT_UNITS),
  tempUnit: v.picklist(TEMPERATURE_UNITS),
  language: v.picklist(LANGUAGES),
  hemisphere: v.picklist(HEMISPHERES),
  activeProfileId: v.nullable(v.string()),
});

export const reminderSchema: Schema<Reminder> = v.object({
  enabled: v.boolean(),
  interval: v.picklist(REMINDER_INTERVALS),
  weekday: v.picklist(ISO_WEEKDAYS),
  timeHHMM: v.pipe(v.string(), v.isoTime()),
  anchorDate: v.nullable(v.pipe(v.string(), v.isoDate())),
});

export const cachedEntitlementSchema: Schema<CachedEntitlement> = v.object({
  isPro: v.boolean(),
  expiresAt: v.nullable(timestampSchema),
  inTrial: v.boolean(),
  willAutoRenew: v.boolean(),
  checkedAt: timestampSchema,
});

/** Returns null if `text` is not JSON or does not match `schema`. */
export function parseJson<Output>(schema: Schema<Output>, text: string): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson(), schema), text, {
    abortEarly: true,
  });
  return result.success ? result.output : null;
}
