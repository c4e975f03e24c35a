import Bike from 'lucide-react-native/icons/bike';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { useIsSmallScreen } from '../../components/base/useIsSmallScreen';
import { Button } from '../../components/buttons/Button';
import { Dial } from '../../components/charts/Dial';
import { NumberField } from '../../components/forms/NumberField';
import { DarkPanel } from '../../components/layout/DarkPanel';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useRuntime, useTextContext } from '../../db/hooks';
import { SPACING } from '../../theme/layout';
import { getInputScale } from '../../utils/profiles/inputScale';
import { DEFAULT_SETUP } from '../../utils/profiles/setup';
import { validateInput } from '../../utils/profiles/validateInput';
import { UnitRow } from '../settings/UnitRow';

const ILLUSTRATION_READING = {
  value: 0.62,
  rangeLow: 0.54,
  rangeHigh: 0.7,
  limit: 0.88,
  fullScale: 1,
};

export function OnboardingScreen(): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { actions, store } = useRuntime();
  const isSmallScreen = useIsSmallScreen();
  const [totalWeightKg, setTotalWeightKg] = useState(DEFAULT_SETUP.totalWeightKg);
  const [widthMm, setWidthMm] = useState(DEFAULT_SETUP.frontWidthMm);
  const [invalidWeightText, setInvalidWeightText] = useState<string | null>(null);
  const [invalidWidthText, setInvalidWidthText] = useState<string | null>(null);

  /** A rider who types 210 and then selects lb means 210 lb. */
  function revalidateWeight(): void {
    if (invalidWeightText === null) return;
    const scale = getInputScale('totalWeightKg', DEFAULT_SETUP, store.getState().settings);
    const validation = validateInput(invalidWeightText, {
      scale,
      format: 'decimal',
      isOptional: false,
    });
    if (validation.status === 'valid') setTotalWeightKg(validation.storedValue);
  }

  function completeOnboarding(): void {
    const setup = { ...DEFAULT_SETUP, totalWeightKg, frontWidthMm: widthMm, rearWidthMm: widthMm };
    actions.createFirstProfile(t('profiles.firstName'), setup);
  }

  return (
    <Screen
      title="Pumpwise"
      footer={
        <Button
          label={t('onboarding.start')}
          isDisabled={invalidWeightText !== null || invalidWidthText !== null}
          onPress={completeOnboarding}
        />
      }
    >
      <DarkPanel style={styles.introduction}>
        {!isSmallScreen && (
          <Dial {...ILLUSTRATION_READING}>
            <View style={styles.emblem}>
              <Icon icon={Bike} size={52} />
            </View>
          </Dial>
        )}
        <Text variant="title" style={styles.centered}>
          {t('onboarding.title')}
        </Text>
        <Text variant="label" color="textSecondary" style={styles.centered}>
          {t('onboarding.subtitle')}
        </Text>
      </DarkPanel>
      <Section title={t('settings.units')}>
        <UnitRow setting="pressureUnit" />
        <UnitRow setting="weightUnit" onChanged={revalidateWeight} />
      </Section>
      <Section title={t('onboarding.section')}>
        <NumberField
          label={t('input.totalWeightKg')}
          caption={t('hint.totalWeight')}
          value={totalWeightKg}
          scale={getInputScale('totalWeightKg', DEFAULT_SETUP, context)}
          context={context}
          onChange={(value) => setTotalWeightKg(value ?? totalWeightKg)}
          onInvalidTextChange={setInvalidWeightText}
        />
        <NumberField
          label={t('onboarding.tireWidth')}
          caption={t('hint.tireSize')}
          hint={t('onboarding.otherBikes')}
          format="tireSize"
          value={widthMm}
          scale={getInputScale('frontWidthMm', DEFAULT_SETUP, context)}
          context={context}
          onChange={(value) => setWidthMm(value ?? widthMm)}
          onInvalidTextChange={setInvalidWidthText}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
  emblem: { paddingBottom: SPACING.lg },
  centered: { textAlign: 'center' },
});
