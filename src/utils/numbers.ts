export interface Range {
  min: number;
  max: number;
}

/** The tolerance for floating-point error, such as that of converting 73 PSI to bar and back. */
const EPSILON = 1e-9;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min - EPSILON && value <= max + EPSILON;
}

export function roundToDigits(value: number, fractionDigits: number): number {
  // Adding 0 converts -0 to 0.
  return Number(value.toFixed(fractionDigits)) + 0;
}

export function roundToStep(value: number, step: number): number {
  return roundToDigits(Math.round(value / step + EPSILON) * step, 6);
}

export function floorToStep(value: number, step: number): number {
  return roundToDigits(Math.floor(value / step + EPSILON) * step, 6);
}

export function ceilToStep(value: number, step: number): number {
  return roundToDigits(Math.ceil(value / step - EPSILON) * step, 6);
}

/** Returns every multiple of `step` within `range`, in ascending order. */
export function listMultiples(range: Range, step: number): number[] {
  const first = ceilToStep(range.min, step);
  const length = Math.floor((range.max - first) / step + EPSILON) + 1;
  return Array.from({ length }, (_, index) => roundToStep(first + index * step, step));
}
