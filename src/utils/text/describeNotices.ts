import type { Range } from '../numbers';
import { describeLimitCauses } from './describeLimitCauses';
import { appendUnit, formatQuantity, type TextContext } from './formatNumber';
import { formatLimits, formatPressure } from './formatPressure';
import { calculatePressure } from '../pressure/calculatePressure';
import coefficients from '../pressure/coefficients.json';
import { getFittingRimRange, getHooklessCapBar } from '../pressure/limits';
import { getDisplayPrecision, roundPressure } from '../pressure/roundPressure';
import { fitsRim, getFittingTireRange, isClampedToUpperLimit } from '../pressure/tireFit';
import type { UpperLimitKind } from '../pressure/types';
import type { Recommendation } from '../pro/recommendation';
import { type Wheel, WHEEL_FIELDS, WHEELS } from '../profiles/types';

export interface Notice {
  /** A warning has a title; a quiet note has none. */
  title?: string;
  message: string;
}

function getWheelsKey(wheels: Wheel[]): Wheel | 'both' {
  if (wheels.length > 1) return 'both';
  return wheels.includes('front') ? 'front' : 'rear';
}

function describeUpperLimit(
  kind: UpperLimitKind,
  recommendation: Recommendation,
  context: TextContext,
): Notice | null {
  const { t } = context;
  const wheels = WHEELS.filter((wheel) => recommendation.result[wheel].warnings.includes(kind));
  if (wheels.length === 0) return null;
  return {
    title: t(`notice.${kind}`, { wheels: t(`wheel.${getWheelsKey(wheels)}`) }),
    message: describeLimitCauses(recommendation, wheels, context),
  };
}

function describePinchRisk(
  { profile, result }: Recommendation,
  context: TextContext,
): Notice | null {
  const wheels = WHEELS.filter((wheel) => result[wheel].warnings.includes('pinch'));
  const { pinchBelowBar } = coefficients.bikeTypes[profile.bikeType];
  if (wheels.length === 0 || pinchBelowBar === null) return null;

  const { t, pressureUnit } = context;
  const threshold = appendUnit(
    formatPressure(pinchBelowBar, Infinity, profile.bikeType, context),
    pressureUnit,
  );
  return {
    title: t('notice.pinchTitle', { wheels: t(`wheel.${getWheelsKey(wheels)}`) }),
    message: t('notice.pinch', { threshold }),
  };
}

function describeRimFit(
  { profile, isPro }: Recommendation,
  { t, language }: TextContext,
): Notice | null {
  // Without Pro the rim width is an assumption. The ETRTO table does not cover tubular rims.
  if (!isPro || profile.tireSystem === 'tubular') return null;
  const wheels = WHEELS.filter(
    (wheel) => !fitsRim(profile[WHEEL_FIELDS[wheel].width], profile.rimInnerWidthMm),
  );
  if (wheels.length === 0) return null;

  const formatRange = ({ min, max }: Range): string => appendUnit(`${min}–${max}`, 'mm');
  const widthsMm = new Set(wheels.map((wheel) => profile[WHEEL_FIELDS[wheel].width]));
  const sentences: string[] = [...widthsMm].map((widthMm) =>
    t('notice.fittingRims', {
      tire: formatQuantity(widthMm, 'mm', language),
      rims: formatRange(getFittingRimRange(widthMm)),
    }),
  );
  const rim = formatQuantity(profile.rimInnerWidthMm, 'mm', language);
  const tireRange = getFittingTireRange(profile);
  sentences.push(
    tireRange
      ? t('notice.fittingTires', { rim, tires: formatRange(tireRange) })
      : t('notice.noFittingTire', { rim }),
  );
  return {
    title: t('notice.rimFitTitle', { wheels: t(`wheel.${getWheelsKey(wheels)}`) }),
    message: sentences.join(' '),
  };
}

function describeMinimum({ result }: Recommendation, { t }: TextContext): Notice | null {
  const wheels = WHEELS.filter(
    (wheel) => result[wheel].warnings.includes('clampMin') && !isClampedToUpperLimit(result[wheel]),
  );
  if (wheels.length === 0) return null;
  return { message: t('notice.clampMin', { wheels: t(`wheel.${getWheelsKey(wheels)}`) }) };
}

/** A free rider cannot declare hookless rims, so a hooked result above the cap names the cap. */
function describeHooklessCaution(
  { profile, result }: Recommendation,
  context: TextContext,
): Notice | null {
  if (profile.rimType === 'hookless' || profile.tireSystem === 'tubular') return null;
  const precision = getDisplayPrecision(context.pressureUnit, profile.bikeType);
  const getCapBar = (wheel: Wheel): number => getHooklessCapBar(profile[WHEEL_FIELDS[wheel].width]);
  const exceedsCap = (wheel: Wheel): boolean => {
    const { pumpBar, rideBar, maxPumpBar } = result[wheel];
    const capBar = getCapBar(wheel);
    const isRoundedAboveCap =
      roundPressure(pumpBar, maxPumpBar, precision) > roundPressure(capBar, capBar, precision);
    return Math.max(pumpBar, rideBar) > capBar || isRoundedAboveCap;
  };
  if (!WHEELS.some(exceedsCap)) return null;
  return {
    message: context.t('notice.hooklessCaution', {
      cap: formatLimits(WHEELS.map(getCapBar), profile, context),
    }),
  };
}

/** Returns the warnings, then the quiet notes. One notice covers both wheels. */
export function describeNotices(recommendation: Recommendation, context: TextContext): Notice[] {
  return [
    describeUpperLimit('hooklessCap', recommendation, context),
    describeUpperLimit('printedMax', recommendation, context),
    describeUpperLimit('clampMax', recommendation, context),
    describeRimFit(recommendation, context),
    describePinchRisk(recommendation, context),
    describeMinimum(recommendation, context),
    describeHooklessCaution(recommendation, context),
  ].filter((notice) => notice !== null);
}

/** Names the limit that clamps all or part of the wheel's fine-tune offset, or returns null. */
export function describeFineTuneLimit(
  { profile, result }: Recommendation,
  wheel: Wheel,
  { t }: TextContext,
): string | null {
  const field = WHEEL_FIELDS[wheel].fineTune;
  if (profile[field] === 0) return null;
  const results = [result[wheel], calculatePressure({ ...profile, [field]: 0 })[wheel]];
  if (results.some(isClampedToUpperLimit)) return t('fineTune.clampedToUpperLimit');
  return results.some(({ warnings }) => warnings.includes('clampMin'))
    ? t('fineTune.clampedToMinimum')
    : null;
}
