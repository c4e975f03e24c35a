import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

/** Keeps a screen clear of the status bar and, on Android, of the keyboard. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized. On iOS, FormScrollView adjusts its insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[
        styles.frame,
        { backgroundColor: colors.background, paddingTop: insets.top + SPACING.sm },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
