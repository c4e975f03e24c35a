import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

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

interface StepButtonProps extends Pick<StepperProps, 'label' | 'onStep'> {
  direction: 1 | -1;
  isDisabled: boolean;
}

const StepButton = memo(function StepButton({
  label,
  direction,
  isDisabled,
  onStep,
}: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={direction === 1 ? Plus : Minus}
      color="accent"
      label={t(direction === 1 ? 'field.increase' : 'field.decrease', { label })}
      isDisabled={isDisabled}
      onPress={() => onStep(direction)}
    />
  );
});

export function Stepper({ label, value, range, onStep, children }: StepperProps): ReactElement {
  const colors = useColors();
  const fontScale = useFontScale();
  // A stable callback keeps both buttons out of the render that each edit causes.
  const stepValue = useLatestCallback(onStep);
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      <StepButton
        label={label}
        direction={-1}
        isDisabled={value === range.min}
        onStep={stepValue}
      />
      <View style={[styles.value, { width: VALUE_WIDTH * Math.max(fontScale, 1) }]}>
        {children}
      </View>
      <StepButton label={label} direction={1} isDisabled={value === range.max} onStep={stepValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
