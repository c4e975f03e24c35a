import type { Range } from '../numbers';
import { isSizedInInches } from './describeRecommendation';
import {
  appendUnit,
  formatFixed,
  formatInches,
  formatQuantity,
  joinWheelTexts,
  type TextContext,
} from './formatNumber';
import { formatPressure } from './formatPressure';
import { calculatePressure } from '../pressure/calculatePressure';
import coefficients from '../pressure/coefficients.json';
import { getFittingRimRange, getHooklessCapBar } from '../pressure/limits';
import { getDisplayPrecision, roundPressure } from '../pressure/roundPressure';
import {
  findWiderTireMm,
  fitsRim,
  getFittingTireRange,
  isHeldAtUpperLimit,
} from '../pressure/tireFit';
import type { UpperLimitKind } from '../pressure/types';
import type { Recommendation } from '../pro/recommendation';
import { type BikeSetup, type Wheel, WHEEL_FIELDS, WHEELS } from '../profiles/types';

export interface Notice {
  /** A warning has a title; a quiet note has none. */
  title?: string;
  message: string;
}

function getWheelsKey(wheels: Wheel[]): Wheel | 'both' {
  if (wheels.length > 1) return 'both';
  return wheels.includes('front') ? 'front' : 'rear';
}

function formatLimits(limitsBar: number[], setup: BikeSetup, context: TextContext): string {
  const texts = limitsBar.map((bar) => formatPressure(bar, bar, setup.bikeType, context));
  return appendUnit(joinWheelTexts(texts), context.pressureUnit);
}

/** The text is at least one step above the limit's, so that it never reads "5.0, but only 5.0". */
function formatUnclampedPressures(
  { profile, result }: Recommendation,
  wheels: Wheel[],
  context: TextContext,
): string {
  const precision = getDisplayPrecision(context.pressureUnit, profile.bikeType);
  const texts = wheels.map((wheel) => {
    const { unclampedBar, upperLimit } = result[wheel];
    const value = Math.max(
      roundPressure(unclampedBar, Infinity, precision),
      roundPressure(upperLimit.bar, upperLimit.bar, precision) + precision.step,
    );
    return formatFixed(value, precision.fractionDigits, context.language);
  });
  return appendUnit(joinWheelTexts(texts), context.pressureUnit);
}

function describeRemedy(setup: BikeSetup, wheels: Wheel[], { t, language }: TextContext): string {
  const sizes = wheels.flatMap((wheel) => {
    const widthMm = findWiderTireMm(setup, wheel);
    if (widthMm === null) return [];
    const inches = isSizedInInches(setup.bikeType) ? ` (${formatInches(widthMm, language)})` : '';
    return [t(`notice.size.${wheel}`, { size: formatQuantity(widthMm, 'mm', language) + inches })];
  });
  if (sizes.length === 0) return t('notice.noWiderTire');
  const suggestion = t('notice.widerTire', { sizes: sizes.join(', ') });
  return sizes.length < wheels.length ? `${suggestion} ${t('notice.otherWheel')}` : suggestion;
}

function describeUpperLimit(
  kind: UpperLimitKind,
  recommendation: Recommendation,
  context: TextContext,
): Notice | null {
  const { profile, result } = recommendation;
  const { t } = context;
  const wheels = WHEELS.filter((wheel) => result[wheel].warnings.includes(kind));
  if (wheels.length === 0) return null;

  const title = t(`notice.${kind}`, { wheels: t(`wheel.${getWheelsKey(wheels)}`) });
  const formatWheelLimits = (limitedWheels: Wheel[]): string =>
    formatLimits(
      limitedWheels.map((wheel) => result[wheel].upperLimit.bar),
      profile,
      context,
    );

  // A limit can also undercut the bike type's minimum. The load is then not the cause.
  const overloadedWheels = wheels.filter(
    (wheel) => result[wheel].unclampedBar > result[wheel].upperLimit.bar,
  );
  if (overloadedWheels.length === 0) {
    return { title, message: t('notice.limitBelowMinimum', { limit: formatWheelLimits(wheels) }) };
  }
  const cause = t('notice.overloaded', {
    required: formatUnclampedPressures(recommendation, overloadedWheels, context),
    limit: formatWheelLimits(overloadedWheels),
  });
  return { title, message: `${cause} ${describeRemedy(profile, overloadedWheels, context)}` };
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
    (wheel) => result[wheel].warnings.includes('clampMin') && !isHeldAtUpperLimit(result[wheel]),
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

/** Names the limit that absorbs all or part of the wheel's fine-tune offset, or returns null. */
export function describeFineTuneLimit(
  { profile, result }: Recommendation,
  wheel: Wheel,
  { t }: TextContext,
): string | null {
  const field = WHEEL_FIELDS[wheel].fineTune;
  if (profile[field] === 0) return null;
  const results = [result[wheel], calculatePressure({ ...profile, [field]: 0 })[wheel]];
  if (results.some(isHeldAtUpperLimit)) return t('fineTune.absorbedByUpperLimit');
  return results.some(({ warnings }) => warnings.includes('clampMin'))
    ? t('fineTune.absorbedByMinimum')
    : null;
}
