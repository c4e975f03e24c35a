import type { AppState, SaveFailure } from './store';
import { roundToDigits } from '../utils/numbers';
import { isProActive } from '../utils/pro/entitlement';
import { containsProData } from '../utils/pro/freeMode';
import { createRecommendation, type Recommendation } from '../utils/pro/recommendation';
import type { Profile } from '../utils/profiles/types';
import { describeNotices, type Notice } from '../utils/text/describeNotices';
import type { TextContext } from '../utils/text/formatNumber';

/** Every mounted component runs its selectors on each change, so the shared ones are memoized. */
function memoizeSelector<Value>(selectValue: (state: AppState) => Value): typeof selectValue {
  let last: { state: AppState; value: Value } | undefined;
  return (state) => {
    if (last?.state !== state) last = { state, value: selectValue(state) };
    return last.value;
  };
}

export const selectIsPro = memoizeSelector((state) =>
  isProActive(state.entitlement, state.entitlementTime, state.lastFailedCheckTime),
);

export function selectIsOnboarded(state: AppState): boolean {
  return state.profiles.length > 0;
}

/** Whether the rider has Pro data but no Pro, after a lapse or an import. */
export function selectHasLockedData(state: AppState): boolean {
  return !selectIsPro(state) && containsProData(state.profiles);
}

/** Without Pro, or with an unknown `activeProfileId`, the first profile is active. */
export const selectActiveProfile = memoizeSelector((state): Profile => {
  const { profiles, settings } = state;
  const [firstProfile] = profiles;
  if (!firstProfile)
    throw new Error('state.profiles is empty: no profile is active before onboarding.');
  if (!selectIsPro(state)) return firstProfile;
  return profiles.find(({ id }) => id === settings.activeProfileId) ?? firstProfile;
});

const recommendationCache = new WeakMap<Profile, Recommendation>();

/** Memoized per profile object, so the result keeps its identity until an input changes. */
export function selectRecommendation(
  state: AppState,
  profile: Profile = selectActiveProfile(state),
): Recommendation {
  const isPro = selectIsPro(state);
  const cached = recommendationCache.get(profile);
  if (cached?.isPro === isPro) return cached;
  const recommendation = createRecommendation(profile, isPro);
  recommendationCache.set(profile, recommendation);
  return recommendation;
}

const noticeCache = new WeakMap<Recommendation, { context: TextContext; notices: Notice[] }>();

/** The active profile's notices, memoized like its recommendation. */
export function selectNotices(state: AppState, context: TextContext): Notice[] {
  const recommendation = selectRecommendation(state);
  const cached = noticeCache.get(recommendation);
  if (cached?.context === context) return cached.notices;
  const notices = describeNotices(recommendation, context);
  noticeCache.set(recommendation, { context, notices });
  return notices;
}

/** Returns the weight change that can be applied to the other profiles, or 0 if there is none. */
export function selectWeightDifferenceKg(state: AppState): number {
  const { weightBaseline, profiles } = state;
  const profile = selectActiveProfile(state);
  if (weightBaseline?.profileId !== profile.id || profiles.length < 2 || !selectIsPro(state))
    return 0;
  const differenceKg = profile.totalWeightKg - weightBaseline.totalWeightKg;
  return roundToDigits(differenceKg, 1) === 0 ? 0 : differenceKg;
}

export function selectSaveFailure(state: AppState): SaveFailure | null {
  return Object.values(state.saveFailures).find((failure) => failure !== null) ?? null;
}
