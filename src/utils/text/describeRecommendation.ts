import {
  appendUnit,
  formatInches,
  formatNumber,
  formatQuantity,
  joinWheelTexts,
  type TextContext,
} from './formatNumber';
import { formatPressure, formatPumpPressure } from './formatPressure';
import { calculatePressureAtWidth, resolveTireSystem } from '../pressure/calculatePressure';
import type { Recommendation } from '../pro/recommendation';
import { TIRE_WIDTH_RANGES_MM } from '../profiles/fieldRanges';
import { getLuggageKg, isFineTuned } from '../profiles/setup';
import { type BikeSetup, type BikeType, WHEELS } from '../profiles/types';

export function isSizedInInches(bikeType: BikeType): boolean {
  return bikeType === 'mtb' || bikeType === 'fat';
}

/** Returns what a gauge reads at the ride temperature, or null without temperature compensation. */
export function describeRidePressures(
  { profile, result }: Recommendation,
  context: TextContext,
): string | null {
  if (profile.pumpTempC === null || profile.rideTempC === null) return null;
  const values = WHEELS.map((wheel) =>
    formatPressure(result[wheel].rideBar, result[wheel].upperLimit.bar, profile.bikeType, context),
  );
  return context.t('result.outside', {
    temperature: formatQuantity(profile.rideTempC, context.tempUnit, context.language),
    pressures: appendUnit(values.join('\u00A0/\u00A0'), context.pressureUnit),
  });
}

/** The text alternative of the chart: the pressures at both ends of the width range, and now. */
export function describeChart(recommendation: Recommendation, context: TextContext): string {
  const { min, max } = TIRE_WIDTH_RANGES_MM[recommendation.profile.bikeType];
  const [narrowest, widest] = [min, max].map((widthMm) => {
    const result = calculatePressureAtWidth(recommendation.profile, widthMm);
    return `${formatQuantity(widthMm, 'mm', context.language)}: ${describePressures({ ...recommendation, result }, context)}`;
  });
  return context.t('explanation.chartDescription', {
    narrowest,
    widest,
    current: describePressures(recommendation, context),
  });
}

/** Example: `Front 4.0 bar, rear 5.9 bar`. */
export function describePressures(recommendation: Recommendation, context: TextContext): string {
  return context.t('result.summary', {
    front: formatPumpPressure(recommendation, 'front', context),
    rear: formatPumpPressure(recommendation, 'rear', context),
  });
}

/** Names each temporary input in force. Example: `Fine gravel · Wet · Luggage 12 kg`. */
export function describeConditions(setup: BikeSetup, context: TextContext): string {
  const { t, language, tempUnit, weightUnit } = context;
  const conditions: string[] = [
    t(`surface.${setup.surface}`),
    t(setup.wet ? 'result.wet' : 'result.dry'),
  ];
  if (setup.pumpTempC !== null && setup.rideTempC !== null) {
    conditions.push(
      t('result.pumpAt', { temperature: formatQuantity(setup.pumpTempC, tempUnit, language) }),
    );
  }
  if (getLuggageKg(setup) > 0) {
    conditions.push(
      t('result.luggage', { weight: formatQuantity(getLuggageKg(setup), weightUnit, language) }),
    );
  }
  if (isFineTuned(setup)) conditions.push(t('result.fineTuned'));
  // No-break spaces keep each condition on one line.
  return conditions.map((condition) => condition.replaceAll(' ', '\u00A0')).join('\u00A0· ');
}

/** Example: `Road · 28 mm · Tubeless`. */
export function describeBike(setup: BikeSetup, { t, language }: TextContext): string {
  const widthsMm = [setup.frontWidthMm, setup.rearWidthMm];
  const widthText = isSizedInInches(setup.bikeType)
    ? joinWheelTexts(widthsMm.map((widthMm) => formatInches(widthMm, language)))
    : appendUnit(
        joinWheelTexts(widthsMm.map((widthMm) => formatNumber(widthMm, 1, language))),
        'mm',
      );
  return [
    t(`bikeType.${setup.bikeType}`),
    widthText,
    t(`tireSystem.${resolveTireSystem(setup)}`),
  ].join(' · ');
}
