import { isSizedInInches } from './describeRecommendation';
import {
  appendUnit,
  formatFixed,
  formatInches,
  formatQuantity,
  joinWheelTexts,
  type TextContext,
} from './formatNumber';
import { formatLimits } from './formatPressure';
import { getDisplayPrecision, roundPressure } from '../pressure/roundPressure';
import { convertToPumpPressure } from '../pressure/temperature';
import { findWiderTireMm } from '../pressure/tireFit';
import type { WheelResult } from '../pressure/types';
import type { Recommendation } from '../pro/recommendation';
import type { BikeSetup, Wheel } from '../profiles/types';

const LIMIT_CAUSES = ['overloaded', 'limitBelowMinimum', 'coldRide'] as const;

/** Returns the first step whose result exceeds the upper limit. */
function getLimitCause({
  targetBar,
  minimumBar,
  upperLimit,
}: WheelResult): (typeof LIMIT_CAUSES)[number] {
  if (targetBar > upperLimit.bar) return 'overloaded';
  return minimumBar > upperLimit.bar ? 'limitBelowMinimum' : 'coldRide';
}

/** The text is at least one step above the limit's, so that it never reads "5.0, but only 5.0". */
function formatRequiredPressure(
  result: WheelResult,
  setup: BikeSetup,
  context: TextContext,
): string {
  const { targetBar, minimumBar, upperLimit } = result;
  const rideBar = Math.max(targetBar, minimumBar);
  const requiredBar =
    getLimitCause(result) === 'coldRide' ? convertToPumpPressure(rideBar, setup) : rideBar;
  const precision = getDisplayPrecision(context.pressureUnit, setup.bikeType);
  const value = Math.max(
    roundPressure(requiredBar, Infinity, precision),
    roundPressure(upperLimit.bar, upperLimit.bar, precision) + precision.step,
  );
  return formatFixed(value, precision.fractionDigits, context.language);
}

function describeWiderTires(
  { profile, storedRimWidthMm }: Recommendation,
  wheels: Wheel[],
  { t, language }: TextContext,
): string {
  const sizes = wheels.flatMap((wheel) => {
    const widthMm = findWiderTireMm(profile, wheel, storedRimWidthMm);
    if (widthMm === null) return [];
    const inches = isSizedInInches(profile.bikeType) ? ` (${formatInches(widthMm, language)})` : '';
    return [t(`notice.size.${wheel}`, { size: formatQuantity(widthMm, 'mm', language) + inches })];
  });
  if (sizes.length === 0) return t('notice.noWiderTire');
  const suggestion = t('notice.widerTire', { sizes: sizes.join(', ') });
  return sizes.length < wheels.length ? `${suggestion} ${t('notice.otherWheel')}` : suggestion;
}

/** Says why `clampedWheels` are at their upper limit, and what the rider can do. */
export function describeLimitCauses(
  recommendation: Recommendation,
  clampedWheels: Wheel[],
  context: TextContext,
): string {
  const { profile, result } = recommendation;
  return LIMIT_CAUSES.flatMap((cause) => {
    const wheels = clampedWheels.filter((wheel) => getLimitCause(result[wheel]) === cause);
    if (wheels.length === 0) return [];
    const requiredTexts = wheels.map((wheel) =>
      formatRequiredPressure(result[wheel], profile, context),
    );
    const sentence = context.t(`notice.${cause}`, {
      required: appendUnit(joinWheelTexts(requiredTexts), context.pressureUnit),
      limit: formatLimits(
        wheels.map((wheel) => result[wheel].upperLimit.bar),
        profile,
        context,
      ),
    });
    return cause === 'overloaded'
      ? [sentence, describeWiderTires(recommendation, wheels, context)]
      : [sentence];
  }).join(' ');
}
