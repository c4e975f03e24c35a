import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ColorsContext, PALETTES, useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';

/** The result surface. Its content uses the dark palette in both color schemes. */
export function DarkPanel({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.resultSurface }, style]}>
      <ColorsContext value={PALETTES.dark}>{children}</ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.panel, paddingHorizontal: SPACING.md },
});
