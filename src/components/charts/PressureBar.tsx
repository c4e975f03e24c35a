import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/layout';
import { MAX_PINNED_FONT_SCALE } from '../../theme/typography';
import type { Recommendation } from '../../utils/pro/recommendation';
import { WHEELS } from '../../utils/profiles/types';
import { describeWheelPressure } from '../../utils/text/describeRecommendation';
import type { TextContext } from '../../utils/text/formatNumber';
import { formatPumpValue } from '../../utils/text/formatPressure';
import { getUnitSymbol } from '../../utils/units';
import { Text } from '../base/Text';
import { DarkPanel } from '../layout/DarkPanel';

interface PressureBarProps {
  recommendation: Recommendation;
  context: TextContext;
}

/** Both pressures on one line. */
export function PressureBar({ recommendation, context }: PressureBarProps): ReactElement {
  return (
    <DarkPanel style={styles.bar}>
      {WHEELS.map((wheel) => (
        <View
          key={wheel}
          accessible
          role="group"
          aria-label={describeWheelPressure(recommendation, wheel, context)}
          style={styles.wheel}
        >
          <Text
            variant="labelStrong"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {context.t(`wheel.${wheel}`)}
          </Text>
          <View style={styles.value}>
            <Text variant="headline" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {formatPumpValue(recommendation, wheel, context)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {getUnitSymbol(context.pressureUnit)}
            </Text>
          </View>
        </View>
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
