import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useColors } from '../../theme/colors';
import type { DialReading } from '../../utils/pressure/createDialReading';

const WIDTH = 144;
const HEIGHT = 112;
const CENTER = WIDTH / 2;
const ARC_RADIUS = 65;
const START_DEGREES = 150;
const SWEEP_DEGREES = 240;
const TICK_COUNT = 9;

function getPoint(fraction: number, radius: number): { x: number; y: number } {
  const radians = ((START_DEGREES + SWEEP_DEGREES * fraction) * Math.PI) / 180;
  return { x: CENTER + radius * Math.cos(radians), y: CENTER + radius * Math.sin(radians) };
}

function formatPoint(fraction: number, radius: number): string {
  const { x, y } = getPoint(fraction, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function createArcPath(startFraction: number, endFraction: number): string {
  const largeArcFlag = (endFraction - startFraction) * SWEEP_DEGREES > 180 ? 1 : 0;
  const start = formatPoint(startFraction, ARC_RADIUS);
  const end = formatPoint(endFraction, ARC_RADIUS);
  return `M${start} A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const fraction = index / (TICK_COUNT - 1);
  return `M${formatPoint(fraction, ARC_RADIUS - 8)} L${formatPoint(fraction, ARC_RADIUS - 11)}`;
}).join(' ');

const DialFace = memo(function DialFace({
  limitFraction,
}: {
  limitFraction: number;
}): ReactElement {
  const colors = useColors();
  return (
    <>
      <Path
        d={createArcPath(0, 1)}
        stroke={colors.track}
        strokeOpacity={0.4}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d={createArcPath(limitFraction, 1)}
        stroke={colors.error}
        strokeOpacity={0.75}
        strokeWidth={8}
        strokeDasharray="2 3"
      />
      <Path d={TICKS_PATH} stroke={colors.track} strokeWidth={1.5} />
    </>
  );
});

interface DialProps extends DialReading {
  /** The screen reader's text. Without it the dial is decorative. */
  label?: string;
  /** Shown inside the arc. */
  children: ReactNode;
}

export function Dial({
  label,
  value,
  rangeLow,
  rangeHigh,
  limit,
  fullScale,
  children,
}: DialProps): ReactElement {
  const colors = useColors();
  const { x, y } = getPoint(value / fullScale, ARC_RADIUS);
  return (
    <View accessible={label !== undefined} role="group" aria-label={label} style={styles.dial}>
      <Svg width={WIDTH} height={HEIGHT} fill="none" style={styles.drawing}>
        <DialFace limitFraction={limit / fullScale} />
        {rangeHigh > rangeLow && (
          <Path
            d={createArcPath(rangeLow / fullScale, rangeHigh / fullScale)}
            stroke={colors.accent}
            strokeWidth={10}
            strokeLinecap="round"
          />
        )}
        <Circle cx={x} cy={y} r={5} fill={colors.text} stroke={colors.accent} strokeWidth={3} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  drawing: { position: 'absolute' },
});
