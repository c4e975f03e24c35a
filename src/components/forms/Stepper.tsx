import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/colors';
import { RADIUS } from '../../theme/layout';
import type { Range } from '../../utils/numbers';
import { useFontScale } from '../base/useFontScale';
import { IconButton } from '../buttons/IconButton';

const VALUE_WIDTH = 78;

interface StepperProps {
  label: string;
  value: number | null;
  range: Range;
  onStep(direction: 1 | -1): void;
  /** The displayed value, between the two buttons. */
  children: ReactNode;
}

export function Stepper({ label, value, range, onStep, children }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fontScale = useFontScale();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      <IconButton
        icon={Minus}
        color="accent"
        label={t('field.decrease', { label })}
        isDisabled={value !== null && value <= range.min}
        onPress={() => onStep(-1)}
      />
      <View style={{ width: VALUE_WIDTH * Math.max(fontScale, 1) }}>{children}</View>
      <IconButton
        icon={Plus}
        color="accent"
        label={t('field.increase', { label })}
        isDisabled={value !== null && value >= range.max}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
});
