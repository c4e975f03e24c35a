import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { useFontScale } from '../../components/base/useFontScale';
import { Button } from '../../components/buttons/Button';
import { useAppState, useTextContext } from '../../db/hooks';
import { selectIsPro, selectRecommendation } from '../../db/selectors';
import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import type { Wheel } from '../../utils/profiles/types';
import { describeConditions, describeRidePressures } from '../../utils/text/describeRecommendation';
import { formatPressureRange, formatPumpPressure } from '../../utils/text/formatPressure';
import { useOpenPaywall } from '../navigation/routes';

/** If less than this width is left for the conditions, the button wraps to its own line. */
const MIN_CONDITIONS_WIDTH = 120;

function SecondaryValues({ wheel }: { wheel: Wheel }): ReactElement {
  const context = useTextContext();
  const { t, language } = context;
  const pressureUnit = context.pressureUnit === 'bar' ? 'psi' : 'bar';
  const value = useAppState((state) =>
    formatPumpPressure(selectRecommendation(state), wheel, { language, pressureUnit }),
  );
  const range = useAppState((state) =>
    selectIsPro(state) ? formatPressureRange(selectRecommendation(state), wheel, context) : null,
  );
  const spokenParts = [t(`wheel.${wheel}`), value, range && t('result.range', { range })];
  return (
    <View
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={styles.wheel}
    >
      <Text variant="labelStrong">{value}</Text>
      {range !== null && (
        <Text variant="label" color="textSecondary">
          {range}
        </Text>
      )}
    </View>
  );
}

function Conditions(): ReactElement {
  const context = useTextContext();
  const recommendation = useAppState(selectRecommendation);
  const ridePressures = describeRidePressures(recommendation, context);
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {describeConditions(recommendation.profile, context)}
      </Text>
      {ridePressures !== null && <Text variant="caption">{ridePressures}</Text>}
    </>
  );
}

/** The secondary unit, the range, the conditions in force and the way to fine-tune. */
export function ResultDetails({ onFineTune }: { onFineTune(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fontScale = useFontScale();
  const isPro = useAppState(selectIsPro);
  const openPaywall = useOpenPaywall();
  return (
    <>
      <View style={styles.values}>
        <SecondaryValues wheel="front" />
        <SecondaryValues wheel="rear" />
      </View>
      <View style={[styles.footer, { borderTopColor: colors.divider }]}>
        <View style={[styles.conditions, { flexBasis: MIN_CONDITIONS_WIDTH * fontScale }]}>
          <Conditions />
        </View>
        <Button
          variant="text"
          label={t('fineTune.title')}
          icon={isPro ? undefined : Lock}
          onPress={isPro ? onFineTune : openPaywall}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  wheel: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    borderTopWidth: 1,
  },
  // The height of three lines, so that an added condition does not move the inputs.
  conditions: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingLeft: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
