import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { type Range, roundToStep } from '../../utils/numbers';

/** The native slider treats a value of 0 as unset, so its positions are counted from 1. */
const FIRST_POSITION = 1;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepSliderProps {
  label: string;
  value: number;
  valueText: string;
  scale: Range & { step: number };
  onDrag(value: number): void;
  onRelease(value: number): void;
  /** Called for the screen reader's increment and decrement actions. */
  onStep(direction: 1 | -1): void;
}

export function StepSlider({
  label,
  value,
  valueText,
  scale,
  onDrag,
  onRelease,
  onStep,
}: StepSliderProps): ReactElement {
  const colors = useColors();
  const getPosition = (scaleValue: number): number =>
    FIRST_POSITION + Math.round((scaleValue - scale.min) / scale.step);
  const getValue = (position: number): number =>
    roundToStep(scale.min + (position - FIRST_POSITION) * scale.step, scale.step);

  return (
    <View
      accessible
      // role="slider" does not set the iOS adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          step={1}
          minimumValue={FIRST_POSITION}
          maximumValue={getPosition(scale.max)}
          value={getPosition(value)}
          minimumTrackTintColor={colors.track}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accent}
          onValueChange={(position) => onDrag(getValue(position))}
          onSlidingComplete={(position) => onRelease(getValue(position))}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
