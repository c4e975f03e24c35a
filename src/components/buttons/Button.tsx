import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'text';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isFilled = variant === 'filled';
  const color = isFilled ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && [styles.filled, { backgroundColor: colors.accent }],
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    maxWidth: '100%',
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
