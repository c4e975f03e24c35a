import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorRole, useColors } from '../../theme/colors';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
});

const styles = StyleSheet.create(TYPOGRAPHY);
