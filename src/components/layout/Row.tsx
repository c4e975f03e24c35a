import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { useFontScale } from '../base/useFontScale';

/** If less than this width is left for the label, the control wraps to its own line. */
const MIN_LABEL_WIDTH = 100;

export interface RowProps {
  label: string;
  /** A few words directly under the label. */
  caption?: string;
  /** A sentence under the whole row. */
  hint?: string;
  icon?: LucideIcon;
  color?: ColorRole;
}

const RowLabel = memo(function RowLabel({ label, caption, icon, color }: RowProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={[styles.leading, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
      {icon && <Icon icon={icon} color={color ?? 'accent'} />}
      <View style={styles.labels}>
        <Text color={color}>{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
});

export function Row({
  hint,
  children,
  ...label
}: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <RowLabel {...label} />
      {children !== undefined && <View style={styles.trailing}>{children}</View>}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  leading: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  labels: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  hint: { width: '100%', paddingVertical: SPACING.xs },
});
