import type { TFunction } from 'i18next';

import type { ImportPlan } from '../profiles/planImport';
import { MAX_PROFILE_COUNT } from '../profiles/profileList';
import type { Profile } from '../profiles/types';

const MAX_LISTED_NAMES = 5;

function listNames(profiles: Profile[]): string {
  const names = profiles.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  return [...names, ...(profiles.length > MAX_LISTED_NAMES ? ['…'] : [])].join(', ');
}

/** Returns one sentence for each effect of `plan`. */
export function describeImport(plan: ImportPlan, isPro: boolean, t: TFunction): string[] {
  if (plan.exceedsLimit) return [t('profiles.full', { max: MAX_PROFILE_COUNT })];
  const sentences = (['removed', 'added', 'unchanged'] as const)
    .filter((effect) => plan[effect].length > 0)
    .map(
      (effect) =>
        `${t(`backup.${effect}`, { count: plan[effect].length })} ${listNames(plan[effect])}`,
    );
  if (plan.added.length === 0) return [t('backup.nothingNew'), ...sentences];
  return !isPro && plan.profiles.length > 1 ? [...sentences, t('backup.readOnly')] : sentences;
}
