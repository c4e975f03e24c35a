import { clamp } from '../numbers';
import { getFieldRange } from './fieldRanges';
import type { BikeSetup, Profile } from './types';

/** Applies to the app and to a backup alike, so that every export can be imported. */
export const MAX_PROFILE_COUNT = 500;

export function createProfile(setup: BikeSetup, name: string, id: string, now: Date): Profile {
  const timestamp = now.toISOString();
  return { ...setup, id, name, sortIndex: 0, createdAt: timestamp, updatedAt: timestamp };
}

/** Sets each `sortIndex` to the profile's array index. */
export function reindexProfiles(profiles: Profile[]): Profile[] {
  return profiles.map((profile, sortIndex) =>
    profile.sortIndex === sortIndex ? profile : { ...profile, sortIndex },
  );
}

export function sortProfiles(profiles: Profile[]): Profile[] {
  return [...profiles].sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Puts `profile` at `index`. If the list already holds it, it moves. */
export function insertProfile(profiles: Profile[], profile: Profile, index: number): Profile[] {
  const others = profiles.filter(({ id }) => id !== profile.id);
  return reindexProfiles([...others.slice(0, index), profile, ...others.slice(index)]);
}

/** Returns the setup's total weight plus `differenceKg`, clamped to its valid range. */
export function offsetTotalWeightKg(setup: BikeSetup, differenceKg: number): number {
  return clamp(setup.totalWeightKg + differenceKg, getFieldRange('totalWeightKg', setup));
}
