import { clamp } from '../numbers';
import coefficients from './coefficients.json';
import { getMinimumBar, getUpperLimit } from './limits';
import { convertToPumpPressure, convertToRidePressure } from './temperature';
import type { MultiplierId, PressureResult, Step, Warning, WheelResult } from './types';
import { getLuggageKg, isFineTuned } from '../profiles/setup';
import { type BikeSetup, type TireSystem, type Wheel, WHEEL_FIELDS } from '../profiles/types';

/** A fit of Berto's chart for 15% tire drop. */
export function calculateBasePressureBar(loadKg: number, widthMm: number): number {
  const { base, psiPerBar } = coefficients;
  const widthFactor = (base.widthMm / widthMm) ** base.widthExponent;
  return (base.pressurePsi * (loadKg / base.loadKg) * widthFactor) / psiPerBar;
}

/** A clincher without a tube counts as tubeless. */
export function resolveTireSystem({ tireSystem, hasTube }: BikeSetup): TireSystem {
  return tireSystem === 'clincher' && !hasTube ? 'tubeless' : tireSystem;
}

function listMultipliers(setup: BikeSetup, wheel: Wheel): [MultiplierId, number][] {
  const { rimProtection } = coefficients.bikeTypes[setup.bikeType];
  const multipliers: [MultiplierId, number][] = [];
  if (rimProtection) multipliers.push(['rimProtection', rimProtection[wheel]]);
  multipliers.push(['tireSystem', coefficients.tireSystemMultipliers[resolveTireSystem(setup)]]);
  multipliers.push(['surface', coefficients.surfaceMultipliers[setup.surface]]);
  if (setup.wet) multipliers.push(['wet', coefficients.wetMultiplier]);
  return multipliers;
}

/** Calculates the ride pressure that load and conditions require, before any limit. */
function calculateTarget(setup: BikeSetup, wheel: Wheel): { targetBar: number; steps: Step[] } {
  const { loadShare, referenceRimMm } = coefficients.bikeTypes[setup.bikeType];
  const { totalWeightKg, rimInnerWidthMm: rimMm } = setup;
  const fields = WHEEL_FIELDS[wheel];
  const steps: Step[] = [];

  const share = loadShare[wheel];
  const luggageKg = setup[fields.luggage];
  const loadKg = totalWeightKg * share + luggageKg;
  steps.push({ id: 'load', unit: 'kg', value: totalWeightKg * share, totalWeightKg, share });
  if (getLuggageKg(setup) > 0) {
    steps.push({ id: 'luggage', unit: 'kg', value: loadKg, luggageKg });
  }

  const nominalMm = setup[fields.width];
  const widthMm = nominalMm + coefficients.widthGainPerRimMm * (rimMm - referenceRimMm);
  steps.push({
    id: 'effectiveWidth',
    unit: 'mm',
    value: widthMm,
    nominalMm,
    rimMm,
    referenceRimMm,
  });

  let targetBar = calculateBasePressureBar(loadKg, widthMm);
  steps.push({ id: 'basePressure', unit: 'bar', value: targetBar });

  for (const [id, multiplier] of listMultipliers(setup, wheel)) {
    targetBar *= multiplier;
    steps.push({ id, unit: 'bar', value: targetBar, multiplier });
  }

  if (isFineTuned(setup)) {
    const offsetBar = setup[fields.fineTune];
    targetBar += offsetBar;
    steps.push({ id: 'fineTune', unit: 'bar', value: targetBar, offsetBar });
  }
  return { targetBar, steps };
}

function hasPinchRisk(setup: BikeSetup, rideBar: number): boolean {
  const { pinchBelowBar } = coefficients.bikeTypes[setup.bikeType];
  return (
    resolveTireSystem(setup) === 'clincher' && pinchBelowBar !== null && rideBar < pinchBelowBar
  );
}

function calculateWheel(setup: BikeSetup, wheel: Wheel): WheelResult {
  const { targetBar, steps } = calculateTarget(setup, wheel);
  const nominalMm = setup[WHEEL_FIELDS[wheel].width];

  const minimumBar = getMinimumBar(setup.bikeType, nominalMm);
  const raisedBar = Math.max(targetBar, minimumBar);
  steps.push({ id: 'minimum', unit: 'bar', value: raisedBar, minimumBar });

  const limit = getUpperLimit(setup, nominalMm);
  const limitedBar = Math.min(raisedBar, limit.bar);
  steps.push({ id: 'upperLimit', unit: 'bar', value: limitedBar, limit });

  const compensatedBar = convertToPumpPressure(limitedBar, setup);
  const pumpBar = Math.min(compensatedBar, limit.bar);
  const { pumpTempC, rideTempC } = setup;
  if (pumpTempC !== null && rideTempC !== null) {
    steps.push({ id: 'temperature', unit: 'bar', value: compensatedBar, pumpTempC, rideTempC });
    steps.push({ id: 'upperLimitAtPump', unit: 'bar', value: pumpBar, limit });
  }

  const rideBar = convertToRidePressure(pumpBar, setup);
  const maxPumpBar = Math.min(limit.bar, convertToPumpPressure(limit.bar, setup));
  const minPumpBar = Math.min(convertToPumpPressure(minimumBar, setup), maxPumpBar);
  const allowedRange = { min: minPumpBar, max: maxPumpBar };

  const warnings: Warning[] = [];
  if (targetBar < minimumBar) warnings.push('clampMin');
  if (raisedBar > limit.bar || compensatedBar > limit.bar) warnings.push(limit.kind);
  if (hasPinchRisk(setup, rideBar)) warnings.push('pinch');

  return {
    pumpBar,
    rideBar,
    maxPumpBar,
    rangeLowBar: clamp(pumpBar * (1 - coefficients.rangeFraction), allowedRange),
    rangeHighBar: clamp(pumpBar * (1 + coefficients.rangeFraction), allowedRange),
    targetBar,
    minimumBar,
    upperLimit: limit,
    warnings,
    steps,
  };
}

/** docs/calculation.md gives the order of the steps and the reason for each limit. */
export function calculatePressure(setup: BikeSetup): PressureResult {
  return { front: calculateWheel(setup, 'front'), rear: calculateWheel(setup, 'rear') };
}

/** Calculates `setup` with tires of `widthMm` on both wheels. */
export function calculatePressureAtWidth(setup: BikeSetup, widthMm: number): PressureResult {
  return calculatePressure({ ...setup, frontWidthMm: widthMm, rearWidthMm: widthMm });
}
