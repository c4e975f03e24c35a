import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { SPACING } from '../../theme/layout';
import { Text } from '../base/Text';

export interface ChoiceRowProps<Value> extends SegmentedControlProps<Value> {
  hint?: string;
  /** For options that explain themselves. The screen reader still gets the label. */
  isLabelHidden?: boolean;
}

/** A full-width segmented control with its label above and its hint below. */
export function ChoiceRow<Value extends string | number>({
  hint,
  isLabelHidden = false,
  ...control
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      {!isLabelHidden && <Text>{control.label}</Text>}
      <SegmentedControl {...control} />
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
