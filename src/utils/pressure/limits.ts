import type { Range } from '../numbers';
import coefficients from './coefficients.json';
import type { UpperLimit } from './types';
import type { BikeSetup, BikeType } from '../profiles/types';

/** `rows` ascend by `fromWidthMm`. A width below the first row gets the first row. */
function findRowForWidth<Row extends { fromWidthMm: number }>(rows: Row[], widthMm: number): Row {
  return rows.reduce((match, row) => (row.fromWidthMm <= widthMm ? row : match));
}

export function getMinimumBar(bikeType: BikeType, widthMm: number): number {
  return findRowForWidth(coefficients.bikeTypes[bikeType].minimums, widthMm).bar;
}

export function getHooklessCapBar(widthMm: number): number {
  return findRowForWidth(coefficients.hooklessCaps, widthMm).bar;
}

/** Returns the inner rim widths in mm that ETRTO allows for a tire of `widthMm`. */
export function getFittingRimRange(widthMm: number): Range {
  const { minRimMm, maxRimMm } = findRowForWidth(coefficients.rimFit, widthMm);
  return { min: minRimMm, max: maxRimMm };
}

/** Returns the lowest limit. A tie goes to the bike type maximum, then to the hookless cap. */
export function getUpperLimit(setup: BikeSetup, widthMm: number): UpperLimit {
  const limits: UpperLimit[] = [
    { kind: 'clampMax', bar: coefficients.bikeTypes[setup.bikeType].maximumBar },
  ];
  if (setup.rimType === 'hookless' && setup.tireSystem !== 'tubular') {
    limits.push({ kind: 'hooklessCap', bar: getHooklessCapBar(widthMm) });
  }
  if (setup.printedMaxBar !== null) {
    limits.push({ kind: 'printedMax', bar: setup.printedMaxBar });
  }
  return limits.reduce((lowest, limit) => (limit.bar < lowest.bar ? limit : lowest));
}
