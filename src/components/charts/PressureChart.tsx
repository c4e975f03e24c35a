import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Polyline, Svg, Text as SvgText } from 'react-native-svg';

import { useColors } from '../../theme/colors';
import { TYPOGRAPHY } from '../../theme/typography';
import type { ChartData, ChartPoint } from '../../utils/pressure/createChartData';
import { WHEELS } from '../../utils/profiles/types';
import { formatNumber, formatQuantity, type TextContext } from '../../utils/text/formatNumber';

const WIDTH = 320;
const HEIGHT = 184;
const PLOT = { left: 32, right: 300, top: 24, bottom: 160 };
/** The space that a wheel's label needs beside its marker. */
const LABEL_WIDTH = 64;

interface PressureChartProps {
  data: ChartData;
  /** The text alternative. */
  description: string;
  context: TextContext;
}

/** The curves fall to the right, so the free space is above right and below left of a marker. */
function getLabelAnchor(x: number, isAbove: boolean): 'start' | 'end' {
  if (x < PLOT.left + LABEL_WIDTH) return 'start';
  return isAbove && x < WIDTH - LABEL_WIDTH ? 'start' : 'end';
}

export function PressureChart({
  data,
  description,
  context: { t, language },
}: PressureChartProps): ReactElement {
  const colors = useColors();
  const { series, widthRange, maxPressure } = data;
  const getX = (widthMm: number): number =>
    PLOT.left +
    ((PLOT.right - PLOT.left) * (widthMm - widthRange.min)) / (widthRange.max - widthRange.min);
  const getY = (pressure: number): number =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * pressure) / maxPressure;
  const formatPoint = ({ widthMm, pressure }: ChartPoint): string =>
    `${getX(widthMm)},${getY(pressure)}`;
  const upperWheel =
    series.front.current.pressure > series.rear.current.pressure ? 'front' : 'rear';
  const font = {
    fontFamily: TYPOGRAPHY.caption.fontFamily,
    fontSize: 12,
    fill: colors.textSecondary,
  };

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {data.pressureTicks.map((pressure) => (
          <G key={pressure}>
            <Line
              x1={PLOT.left}
              x2={PLOT.right}
              y1={getY(pressure)}
              y2={getY(pressure)}
              stroke={colors.divider}
            />
            <SvgText {...font} x={PLOT.left - 6} y={getY(pressure) + 4} textAnchor="end">
              {formatNumber(pressure, 2, language)}
            </SvgText>
          </G>
        ))}
        {data.widthTicks.map((widthMm) => (
          <SvgText {...font} key={widthMm} x={getX(widthMm)} y={HEIGHT - 6} textAnchor="middle">
            {formatQuantity(widthMm, 'mm', language)}
          </SvgText>
        ))}
        {WHEELS.map((wheel) => {
          const { points, current } = series[wheel];
          const color = wheel === 'front' ? colors.text : colors.accent;
          const x = getX(current.widthMm);
          const y = getY(current.pressure);
          const isAbove = wheel === upperWheel;
          return (
            <G key={wheel}>
              <Polyline
                points={points.map(formatPoint).join(' ')}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              <Circle
                cx={x}
                cy={y}
                r={5.5}
                fill={color}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
              <SvgText
                {...font}
                fill={color}
                fontWeight="600"
                x={x}
                y={isAbove ? y - 10 : y + 19}
                textAnchor={getLabelAnchor(x, isAbove)}
              >
                {t(`wheel.${wheel}`)}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
