import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Dial } from '../../components/charts/Dial';
import { PressureBar } from '../../components/charts/PressureBar';
import { DarkPanel } from '../../components/layout/DarkPanel';
import { useAppState, useTextContext } from '../../db/hooks';
import { selectRecommendation } from '../../db/selectors';
import { SPACING } from '../../theme/layout';
import coefficients from '../../utils/pressure/coefficients.json';
import { WHEELS } from '../../utils/profiles/types';
import { describeWheelPressure } from '../../utils/text/describeRecommendation';
import { formatPumpValue } from '../../utils/text/formatPressure';
import { getUnitSymbol } from '../../utils/units';

/** A dial extends past the bike type's maximum, so that its red span is always visible. */
const FULL_SCALE_FACTOR = 1.12;

interface ResultValuesProps {
  isCollapsed: boolean;
  /** Shown under the dials. */
  details: ReactElement;
}

export function ResultValues({ isCollapsed, details }: ResultValuesProps): ReactElement {
  const context = useTextContext();
  const recommendation = useAppState(selectRecommendation);
  if (isCollapsed) return <PressureBar recommendation={recommendation} context={context} />;

  const { profile, result, isPro } = recommendation;
  const fullScale = coefficients.bikeTypes[profile.bikeType].maximumBar * FULL_SCALE_FACTOR;
  return (
    <DarkPanel>
      <View style={styles.dials}>
        {WHEELS.map((wheel) => {
          const { pumpBar, rangeLowBar, rangeHighBar, maxPumpBar } = result[wheel];
          return (
            <View
              key={wheel}
              accessible
              role="group"
              aria-label={describeWheelPressure(recommendation, wheel, context)}
              style={styles.wheel}
            >
              <Text variant="overline" color="textSecondary">
                {context.t(`wheel.${wheel}`)}
              </Text>
              <Dial
                value={pumpBar}
                range={isPro ? { min: rangeLowBar, max: rangeHighBar } : null}
                limit={maxPumpBar}
                fullScale={fullScale}
              >
                <Text variant="display" allowFontScaling={false}>
                  {formatPumpValue(recommendation, wheel, context)}
                </Text>
                <Text variant="label" color="textSecondary">
                  {getUnitSymbol(context.pressureUnit)}
                </Text>
              </Dial>
            </View>
          );
        })}
      </View>
      {details}
    </DarkPanel>
  );
}

const styles = StyleSheet.create({
  dials: { flexDirection: 'row', paddingTop: SPACING.md },
  wheel: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
