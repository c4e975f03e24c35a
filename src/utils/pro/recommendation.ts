import { applyFreeMode } from './freeMode';
import { calculatePressure } from '../pressure/calculatePressure';
import type { PressureResult } from '../pressure/types';
import type { Profile } from '../profiles/types';

export interface Recommendation {
  /** The profile as calculated: without Pro, its Pro inputs hold their fallback values. */
  profile: Profile;
  /** The rider's real rim, which a suggested tire must fit even while `profile` has a fallback. */
  storedRimWidthMm: number;
  result: PressureResult;
  isPro: boolean;
}

/** The single source of every pressure that a screen or a widget recommends. */
export function createRecommendation(storedProfile: Profile, isPro: boolean): Recommendation {
  const profile = isPro ? storedProfile : applyFreeMode(storedProfile);
  return {
    profile,
    storedRimWidthMm: storedProfile.rimInnerWidthMm,
    result: calculatePressure(profile),
    isPro,
  };
}
