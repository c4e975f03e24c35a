import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../buttons/Touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  /** The screen reader's text for an option whose label is abbreviated. */
  getSpokenLabel?(option: Value): string;
  /** Fixes the number of segments on a line, so that they wrap evenly. */
  columnCount?: number;
  isOptionLocked?(option: Value): boolean;
  onChange(value: NoInfer<Value>): void;
}

/** Segments that do not fit on one line wrap to the next, so no label is ever truncated. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  getSpokenLabel = getOptionLabel,
  columnCount,
  isOptionLocked,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const flexBasis = columnCount === undefined ? 'auto' : (`${100 / columnCount}%` as const);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.background }]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        const isLocked = !isSelected && isOptionLocked?.(option);
        const spokenLabel = getSpokenLabel(option);
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={isLocked ? `${spokenLabel}, ${t('common.proFeature')}` : spokenLabel}
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option);
            }}
            style={[
              styles.segment,
              { flexBasis },
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            {isLocked && <Icon icon={Lock} color="textSecondary" size={12} />}
            <Text
              variant="labelStrong"
              color={isSelected ? 'onAccent' : 'text'}
              style={styles.label}
            >
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    minWidth: 128,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: 'center' },
});
