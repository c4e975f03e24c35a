import { readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';
import { parse } from 'csv-parse/sync';

import cases from '../../../dev/fixtures/pressure-cases.json';
import { DEFAULT_SETUP } from '../profiles/setup';
import { WHEELS } from '../profiles/types';
import { convertFromMetric } from '../units';
import { calculateBasePressureBar, calculatePressure } from './calculatePressure';
import { getHooklessCapBar } from './limits';
import { getDisplayPrecision, roundPressure } from './roundPressure';

describe.each(cases)('$name', ({ profile, expected }) => {
  const result = calculatePressure(profile);

  test.each(WHEELS)('gives the expected %s pressures and warnings', (wheel) => {
    for (const field of ['pumpBar', 'rideBar', 'maxPumpBar', 'rangeLowBar', 'rangeHighBar']) {
      expect(result[wheel][field]).toBeCloseTo(expected[wheel][field], 3);
    }
    expect(result[wheel].warnings).toEqual(expected[wheel].warnings);
  });

  test.each(WHEELS)('rounds the %s pressure for display', (wheel) => {
    const { pumpBar, maxPumpBar } = result[wheel];
    const roundIn = (unit) =>
      roundPressure(pumpBar, maxPumpBar, getDisplayPrecision(unit, profile.bikeType));
    expect([roundIn('bar'), roundIn('psi')]).toEqual([
      expected[wheel].displayBar,
      expected[wheel].displayPsi,
    ]);
  });
});

describe('the base formula', () => {
  const rows = parse(readFileSync('dev/fixtures/reference-pressures.csv'), { columns: true });
  const bertoPoints = rows.filter((row) => row.source === 'Berto chart');

  test('is compared with ten Berto points', () => {
    expect(bertoPoints).toHaveLength(10);
  });

  test.each(bertoPoints)(
    'is within a tenth of Berto at $weight_kg kg on $tire_width_mm mm',
    (point) => {
      const bar = calculateBasePressureBar(Number(point.weight_kg), Number(point.tire_width_mm));
      expect(Math.abs(convertFromMetric(bar, 'psi') / Number(point.front_psi) - 1)).toBeLessThan(
        0.1,
      );
    },
  );
});

test.each([
  [29, 5],
  [30, 4.5],
  [35, 4],
  [40, 3.5],
  [45, 3],
  [54, 3],
  [55, 2.5],
  [65, 2],
  [75, 1.5],
])('the hookless cap at %i mm is %d bar', (widthMm, expectedBar) => {
  expect(getHooklessCapBar(widthMm)).toBe(expectedBar);
});

test('a tie between two upper limits raises only the earlier warning', () => {
  const { rear } = calculatePressure({ ...DEFAULT_SETUP, rimType: 'hookless', printedMaxBar: 5 });
  expect(rear.warnings).toEqual(['hooklessCap']);
});

test('a limit that only the temperature correction reaches raises its warning', () => {
  const { rear } = calculatePressure({
    ...DEFAULT_SETUP,
    totalWeightKg: 100,
    pumpTempC: 20,
    rideTempC: 0,
  });
  expect(rear).toMatchObject({ pumpBar: 8.3, warnings: ['clampMax'] });
});

test('the steps follow the documented order', () => {
  const { front } = calculatePressure({
    ...DEFAULT_SETUP,
    bikeType: 'mtb',
    frontWidthMm: 60,
    rearWidthMm: 60,
    wet: true,
    rearLuggageKg: 5,
    fineTuneRearBar: 0.1,
    pumpTempC: 20,
    rideTempC: 0,
  });
  expect(front.steps.map(({ id }) => id).join(' ')).toBe(
    'load luggage effectiveWidth basePressure rimProtection tireSystem surface wet fineTune minimum upperLimit temperature upperLimitAtPump',
  );
});
