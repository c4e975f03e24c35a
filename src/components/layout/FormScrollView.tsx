import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/layout';

interface FormScrollViewProps {
  /** Space after the content, for whatever covers the bottom of the screen. */
  bottomInset: number;
  children: ReactNode;
}

export function FormScrollView({ bottomInset, children }: FormScrollViewProps): ReactElement {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
