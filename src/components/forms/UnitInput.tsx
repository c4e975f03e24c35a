import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Text } from '../base/Text';

/** On Android, selectTextOnFocus selects again when the input is resized, which erases typed text. */
const IS_ANDROID = Platform.OS === 'android';

interface UnitInputProps extends Pick<
  TextInputProps,
  | 'aria-label'
  | 'accessibilityHint'
  | 'value'
  | 'placeholder'
  | 'keyboardType'
  | 'onChangeText'
  | 'onBlur'
> {
  /** Shown after the text. Null gives the text the whole width. */
  unitSymbol: string | null;
  isInvalid: boolean;
}

export function UnitInput({ unitSymbol, isInvalid, ...input }: UnitInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const focusInput = useCallback(() => inputRef.current?.focus(), []);
  const selectAllText = (): void => inputRef.current?.setSelection(0, input.value?.length ?? 0);
  const color = isInvalid ? 'error' : 'text';
  return (
    <>
      <TextInput
        {...input}
        ref={inputRef}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={!IS_ANDROID}
        onFocus={IS_ANDROID ? selectAllText : undefined}
        // An iOS number pad has no return key, so React Native adds a toolbar with this label.
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, unitSymbol === null && styles.centered, { color: colors[color] }]}
      />
      {unitSymbol !== null && (
        <Text
          aria-hidden
          suppressHighlighting
          variant="bodyStrong"
          color={color}
          style={styles.unit}
          onPress={focusInput}
        >
          {unitSymbol}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'right',
  },
  centered: { textAlign: 'center' },
  unit: { minWidth: 34, paddingLeft: SPACING.xs, paddingVertical: SPACING.sm },
});
