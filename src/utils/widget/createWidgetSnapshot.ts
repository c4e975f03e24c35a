import type { Recommendation } from '../pro/recommendation';
import type { Entitlement } from '../pro/types';
import { describePressures } from '../text/describeRecommendation';
import { appendUnit, type TextContext } from '../text/formatNumber';
import { formatPumpValue, formatPumpValues } from '../text/formatPressure';
import { getUnitSymbol } from '../units';
import type { WidgetSnapshot } from './types';

/** A renewing subscription has no known end: locking at its expiry would lock a paying rider. */
function getProEndTime(entitlement: Entitlement | null): number | null {
  return entitlement?.expiresAt && !entitlement.willAutoRenew
    ? Date.parse(entitlement.expiresAt)
    : null;
}

export function createWidgetSnapshot(
  recommendation: Recommendation,
  entitlement: Entitlement | null,
  context: TextContext,
): WidgetSnapshot {
  const { t, pressureUnit } = context;
  const lockedSnapshot: WidgetSnapshot = {
    version: 1,
    isPro: false,
    proExpiresAt: null,
    lockedText: t('common.proFeature'),
    profileName: '',
    frontLabel: '',
    rearLabel: '',
    frontValue: '',
    rearValue: '',
    unit: '',
    inlineText: '',
    accessibilityLabel: '',
  };
  if (!recommendation.isPro) return lockedSnapshot;

  const profileName = recommendation.profile.name;
  return {
    ...lockedSnapshot,
    isPro: true,
    proExpiresAt: getProEndTime(entitlement),
    profileName,
    frontLabel: t('wheel.front'),
    rearLabel: t('wheel.rear'),
    frontValue: formatPumpValue(recommendation, 'front', context),
    rearValue: formatPumpValue(recommendation, 'rear', context),
    unit: getUnitSymbol(pressureUnit),
    // The name is last because iOS truncates the end of the line.
    inlineText: `${appendUnit(formatPumpValues(recommendation, context), pressureUnit)} · ${profileName}`,
    accessibilityLabel: `${profileName}: ${describePressures(recommendation, context)}`,
  };
}
