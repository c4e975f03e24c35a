import { resolveTireSystem } from '../pressure/calculatePressure';
import coefficients from '../pressure/coefficients.json';
import { type PressurePrecision, roundPressure } from '../pressure/roundPressure';
import type { Step } from '../pressure/types';
import type { Recommendation } from '../pro/recommendation';
import { convertToInputValue, getInputScale } from '../profiles/inputScale';
import type { BikeSetup } from '../profiles/types';
import type { PressureUnit } from '../settings';
import {
  appendUnit,
  formatDifference,
  formatFixed,
  formatNumber,
  formatQuantity,
  joinWheelTexts,
  type TextContext,
} from './formatNumber';
import { formatPressure } from './formatPressure';

export interface StepRow {
  id: Step['id'];
  title: string;
  detail: string;
  front: string;
  rear: string;
}

/** Intermediate pressures have one digit more than the result, so that each step is visible. */
const STEP_PRECISIONS: Record<PressureUnit, PressurePrecision> = {
  bar: { unit: 'bar', step: 0.01, fractionDigits: 2 },
  psi: { unit: 'psi', step: 0.1, fractionDigits: 1 },
};

function formatStepValue(step: Step, { language, pressureUnit, weightUnit }: TextContext): string {
  if (step.unit === 'kg') return formatQuantity(step.value, weightUnit, language);
  if (step.unit === 'mm') return formatQuantity(step.value, 'mm', language);
  const precision = STEP_PRECISIONS[pressureUnit];
  const value = roundPressure(step.value, 'limit' in step ? step.limit.bar : Infinity, precision);
  return appendUnit(formatFixed(value, precision.fractionDigits, language), pressureUnit);
}

function getStepTitle(step: Step, setup: BikeSetup, { t }: TextContext): string {
  switch (step.id) {
    case 'tireSystem':
      return t(`tireSystem.${resolveTireSystem(setup)}`);
    case 'surface':
      return t(`surface.${setup.surface}`);
    default:
      return t(`explanation.step.${step.id}`);
  }
}

function getStepDetail(step: Step, setup: BikeSetup, context: TextContext): string {
  const { t, language, pressureUnit, tempUnit, weightUnit } = context;
  const format = (value: number): string => formatNumber(value, 1, language);
  const formatBound = (bar: number, maxBar: number): string =>
    appendUnit(formatPressure(bar, maxBar, setup.bikeType, context), pressureUnit);

  switch (step.id) {
    case 'load': {
      const weight = convertToInputValue(
        step.totalWeightKg,
        getInputScale('totalWeightKg', setup, context),
      );
      return t('explanation.detail.load', {
        percent: format(step.share * 100),
        weight: appendUnit(format(weight), weightUnit),
      });
    }
    case 'luggage':
      return formatDifference(step.luggageKg, weightUnit, language);
    case 'effectiveWidth': {
      const rimDifference = `(${format(step.rimMm)} − ${format(step.referenceRimMm)})`;
      return `${format(step.nominalMm)} + ${format(coefficients.widthGainPerRimMm)} × ${rimDifference}`;
    }
    case 'basePressure':
      return t('explanation.detail.basePressure');
    case 'rimProtection':
    case 'tireSystem':
    case 'surface':
    case 'wet':
      return `×\u00A0${formatFixed(step.multiplier, 2, language)}`;
    case 'fineTune':
      return formatDifference(step.offsetBar, pressureUnit, language);
    case 'minimum':
      return t('explanation.detail.minimum', { limit: formatBound(step.minimumBar, Infinity) });
    case 'upperLimit':
    case 'upperLimitAtPump':
      return t(`explanation.detail.${step.limit.kind}`, {
        limit: formatBound(step.limit.bar, step.limit.bar),
      });
    case 'temperature':
      return t('explanation.detail.temperature', {
        pump: formatQuantity(step.pumpTempC, tempUnit, language),
        ride: formatQuantity(step.rideTempC, tempUnit, language),
      });
  }
}

/** Returns one row per calculation step, with the values of both wheels. */
export function describeSteps(
  { profile, result }: Recommendation,
  context: TextContext,
): StepRow[] {
  return result.front.steps.map((frontStep, index) => {
    const rearStep = result.rear.steps[index];
    if (rearStep?.id !== frontStep.id) {
      throw new Error(`Expected rear step ${frontStep.id} at index ${index}, got ${rearStep?.id}.`);
    }
    return {
      id: frontStep.id,
      title: getStepTitle(frontStep, profile, context),
      detail: joinWheelTexts(
        [frontStep, rearStep].map((step) => getStepDetail(step, profile, context)),
      ),
      front: formatStepValue(frontStep, context),
      rear: formatStepValue(rearStep, context),
    };
  });
}
