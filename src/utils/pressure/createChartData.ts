import { ceilToStep, listMultiples, type Range } from '../numbers';
import type { Recommendation } from '../pro/recommendation';
import { TIRE_WIDTH_RANGES_MM } from '../profiles/fieldRanges';
import { type Wheel, WHEEL_FIELDS } from '../profiles/types';
import type { PressureUnit } from '../settings';
import { convertFromMetric } from '../units';
import { calculatePressureAtWidth } from './calculatePressure';

const TICK_STEPS = [0.25, 0.5, 1, 2, 5, 10, 20, 25];
const MAX_TICK_INTERVALS = 6;

export interface ChartPoint {
  widthMm: number;
  /** In the chart's pressure unit. */
  pressure: number;
}

interface ChartSeries {
  points: ChartPoint[];
  current: ChartPoint;
}

export interface ChartData {
  series: Record<Wheel, ChartSeries>;
  widthRange: Range;
  widthTicks: number[];
  maxPressure: number;
  pressureTicks: number[];
}

function chooseTickStep(span: number): number {
  return TICK_STEPS.find((step) => span / step <= MAX_TICK_INTERVALS) ?? span;
}

/** Samples the pump pressure at each millimetre of tire width that the bike type allows. */
export function createChartData(
  { profile, result }: Recommendation,
  unit: PressureUnit,
): ChartData {
  const widthRange = TIRE_WIDTH_RANGES_MM[profile.bikeType];
  const samples = listMultiples(widthRange, 1).map((widthMm) => ({
    widthMm,
    ...calculatePressureAtWidth(profile, widthMm),
  }));
  const createPoint = (widthMm: number, bar: number): ChartPoint => ({
    widthMm,
    pressure: convertFromMetric(bar, unit),
  });
  const createSeries = (wheel: Wheel): ChartSeries => ({
    points: samples.map((sample) => createPoint(sample.widthMm, sample[wheel].pumpBar)),
    current: createPoint(profile[WHEEL_FIELDS[wheel].width], result[wheel].pumpBar),
  });

  const series = { front: createSeries('front'), rear: createSeries('rear') };
  const peakPressure = Math.max(
    ...[...series.front.points, ...series.rear.points].map(({ pressure }) => pressure),
  );
  const pressureStep = chooseTickStep(peakPressure);
  const maxPressure = ceilToStep(peakPressure, pressureStep);
  return {
    series,
    widthRange,
    widthTicks: listMultiples(widthRange, chooseTickStep(widthRange.max - widthRange.min)),
    maxPressure,
    pressureTicks: listMultiples({ min: 0, max: maxPressure }, pressureStep),
  };
}
