import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Text } from '../../components/base/Text';
import { Button } from '../../components/buttons/Button';
import { FieldError } from '../../components/forms/FieldError';
import { SheetScrollView, useCloseSheet } from '../../components/layout/Sheet';
import { useAppState, useRuntime } from '../../db/hooks';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { isValidProfileName, MAX_NAME_LENGTH } from '../../utils/profiles/profileName';

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  onSubmit(name: string): void;
}

export function NameForm({ initialName, submitLabel, onSubmit }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [name, setName] = useState(initialName);
  const isValid = isValidProfileName(name);

  function submitName(): void {
    if (isValid) onSubmit(name);
  }

  return (
    <SheetScrollView>
      <Text aria-hidden variant="labelStrong" color="textSecondary">
        {t('profiles.name')}
      </Text>
      <TextInput
        aria-label={t('profiles.name')}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        style={[styles.input, { color: colors.text, backgroundColor: colors.background }]}
      />
      {!isValid && <FieldError message={t('profiles.nameError', { max: MAX_NAME_LENGTH })} />}
      <Button label={submitLabel} isDisabled={!isValid} onPress={submitName} />
    </SheetScrollView>
  );
}

export function NewProfileForm(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const closeSheet = useCloseSheet();
  const profileCount = useAppState((state) => state.profiles.length);
  return (
    <NameForm
      initialName={t('profiles.numberedName', { number: profileCount + 1 })}
      submitLabel={t('profiles.create')}
      // The profile is added after the sheet closes, so a double tap adds one profile.
      onSubmit={(name) => closeSheet(() => actions.addProfile(name))}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
