import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Stepper } from '../../components/forms/Stepper';
import { StepSlider } from '../../components/forms/StepSlider';
import { Row } from '../../components/layout/Row';
import { useRuntime, useTextContext } from '../../db/hooks';
import {
  convertToInputValue,
  convertToStoredValue,
  getInputScale,
  stepStoredValue,
} from '../../utils/profiles/inputScale';
import { DEFAULT_SETUP } from '../../utils/profiles/setup';
import { type BikeSetup, type Wheel, WHEEL_FIELDS } from '../../utils/profiles/types';
import { formatDifference } from '../../utils/text/formatNumber';

interface OffsetControlProps {
  wheel: Wheel;
  offsetBar: number;
  limitNote: string | null;
  onPreview(offsets: Partial<BikeSetup>): void;
  onCommit(offsets: Partial<BikeSetup>): void;
}

export const OffsetControl = memo(function OffsetControl({
  wheel,
  offsetBar,
  limitNote,
  onPreview,
  onCommit,
}: OffsetControlProps): ReactElement {
  const context = useTextContext();
  const { haptics } = useRuntime().services;
  const field = WHEEL_FIELDS[wheel].fineTune;
  const scale = getInputScale(field, DEFAULT_SETUP, context);
  const label = context.t(`fineTune.${wheel}`);
  const value = convertToInputValue(offsetBar, scale);
  const valueText = formatDifference(offsetBar, scale.unit, context.language);

  function previewOffset(nextValue: number): void {
    if (nextValue === value) return;
    if (nextValue === scale.min || nextValue === scale.max) haptics.playImpact();
    onPreview({ [field]: convertToStoredValue(nextValue, scale) });
  }

  function stepOffset(direction: 1 | -1): void {
    onCommit({ [field]: stepStoredValue(offsetBar, direction, scale) });
  }

  return (
    <View>
      <Row label={label}>
        <Stepper label={label} value={value} range={scale} onStep={stepOffset}>
          <Text variant="bodyStrong">{valueText}</Text>
        </Stepper>
      </Row>
      <StepSlider
        label={label}
        value={value}
        valueText={valueText}
        scale={scale}
        onDrag={previewOffset}
        onRelease={(nextValue) => onCommit({ [field]: convertToStoredValue(nextValue, scale) })}
        onStep={stepOffset}
      />
      {/* The line is always laid out, so that a note does not move the slider during a drag. */}
      <Text aria-hidden={limitNote === null} variant="caption" color="textSecondary">
        {limitNote ?? ' '}
      </Text>
    </View>
  );
});
