import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { Text } from '../base/Text';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function Section({ title, children }: SectionProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View
              key={child.key}
              style={index > 0 && [styles.divided, { borderTopColor: colors.divider }]}
            >
              {child}
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  card: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  divided: { borderTopWidth: 1 },
});
