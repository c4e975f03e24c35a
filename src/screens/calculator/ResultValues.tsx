import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '../../components/base/Text';
import { Dial } from '../../components/charts/Dial';
import { PressureBar } from '../../components/charts/PressureBar';
import { DarkPanel } from '../../components/layout/DarkPanel';
import { useAppState, useTextContext } from '../../db/hooks';
import { selectRecommendation } from '../../db/selectors';
import { SPACING } from '../../theme/layout';
import { createDialReading } from '../../utils/pressure/createDialReading';
import { type Wheel, WHEELS } from '../../utils/profiles/types';
import { appendUnit } from '../../utils/text/formatNumber';
import { formatPumpValue } from '../../utils/text/formatPressure';
import { getUnitSymbol } from '../../utils/units';

interface ResultValuesProps {
  isCollapsed: boolean;
  /** Shown under the dials. */
  details: ReactElement;
}

function WheelDial({ wheel, wheelName }: { wheel: Wheel; wheelName: string }): ReactElement {
  const context = useTextContext();
  const { pressureUnit } = context;
  const reading = useAppState(
    useShallow((state) => createDialReading(selectRecommendation(state), wheel, pressureUnit)),
  );
  const valueText = useAppState((state) =>
    formatPumpValue(selectRecommendation(state), wheel, context),
  );
  return (
    <Dial {...reading} label={`${wheelName}: ${appendUnit(valueText, pressureUnit)}`}>
      <Text variant="display" allowFontScaling={false}>
        {valueText}
      </Text>
      <Text variant="label" color="textSecondary">
        {getUnitSymbol(pressureUnit)}
      </Text>
    </Dial>
  );
}

function CollapsedValues(): ReactElement {
  const context = useTextContext();
  const recommendation = useAppState(selectRecommendation);
  return <PressureBar recommendation={recommendation} context={context} />;
}

export function ResultValues({ isCollapsed, details }: ResultValuesProps): ReactElement {
  const { t } = useTextContext();
  if (isCollapsed) return <CollapsedValues />;
  return (
    <DarkPanel>
      <View style={styles.dials}>
        {WHEELS.map((wheel) => (
          <View key={wheel} style={styles.wheel}>
            <Text aria-hidden variant="overline" color="textSecondary">
              {t(`wheel.${wheel}`)}
            </Text>
            <WheelDial wheel={wheel} wheelName={t(`wheel.${wheel}`)} />
          </View>
        ))}
      </View>
      {details}
    </DarkPanel>
  );
}

const styles = StyleSheet.create({
  dials: { flexDirection: 'row', paddingTop: SPACING.md },
  wheel: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
