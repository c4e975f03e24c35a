import coefficients from './pressure/coefficients.json';
import type { PressureUnit, TemperatureUnit, WeightUnit } from './settings';

export type Unit = PressureUnit | WeightUnit | TemperatureUnit | 'mm' | 'in';

/** A value in the unit is the metric value (bar, kg, °C or mm) × `factor` + `offset`. */
const UNITS: Record<Unit, { symbol: string; factor: number; offset: number }> = {
  bar: { symbol: 'bar', factor: 1, offset: 0 },
  psi: { symbol: 'PSI', factor: coefficients.psiPerBar, offset: 0 },
  kg: { symbol: 'kg', factor: 1, offset: 0 },
  lb: { symbol: 'lb', factor: 1 / 0.45359237, offset: 0 },
  C: { symbol: '°C', factor: 1, offset: 0 },
  F: { symbol: '°F', factor: 1.8, offset: 32 },
  mm: { symbol: 'mm', factor: 1, offset: 0 },
  in: { symbol: '″', factor: 1 / 25.4, offset: 0 },
};

export function getUnitSymbol(unit: Unit): string {
  return UNITS[unit].symbol;
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue * UNITS[unit].factor + UNITS[unit].offset;
}

export function convertToMetric(value: number, unit: Unit): number {
  return (value - UNITS[unit].offset) / UNITS[unit].factor;
}
