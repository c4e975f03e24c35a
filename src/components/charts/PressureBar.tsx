import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/layout';
import { MAX_PINNED_FONT_SCALE } from '../../theme/typography';
import type { Recommendation } from '../../utils/pro/recommendation';
import { WHEELS } from '../../utils/profiles/types';
import type { PressureUnit } from '../../utils/settings';
import { appendUnit, type TextContext } from '../../utils/text/formatNumber';
import { formatPumpValue } from '../../utils/text/formatPressure';
import { getUnitSymbol } from '../../utils/units';
import { Text } from '../base/Text';
import { DarkPanel } from '../layout/DarkPanel';

interface PressureBarProps {
  recommendation: Recommendation;
  context: TextContext;
}

interface WheelValueProps {
  wheelName: string;
  valueText: string;
  unit: PressureUnit;
}

const WheelValue = memo(function WheelValue({
  wheelName,
  valueText,
  unit,
}: WheelValueProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${wheelName}: ${appendUnit(valueText, unit)}`}
      style={styles.wheel}
    >
      <Text
        variant="labelStrong"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {wheelName}
      </Text>
      <View style={styles.value}>
        <Text variant="headline" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {valueText}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {getUnitSymbol(unit)}
        </Text>
      </View>
    </View>
  );
});

/** Both pressures on one line. */
export function PressureBar({ recommendation, context }: PressureBarProps): ReactElement {
  return (
    <DarkPanel style={styles.bar}>
      {WHEELS.map((wheel) => (
        <WheelValue
          key={wheel}
          wheelName={context.t(`wheel.${wheel}`)}
          valueText={formatPumpValue(recommendation, wheel, context)}
          unit={context.pressureUnit}
        />
      ))}
    </DarkPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  wheel: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
