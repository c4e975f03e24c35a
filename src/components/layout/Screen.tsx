import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { Header, type HeaderProps } from './Header';
import { ScreenFrame } from './ScreenFrame';
import { SPACING } from '../../theme/layout';

interface ScreenProps extends HeaderProps {
  /** Stays visible below the scrolling content. */
  footer?: ReactElement;
  children: ReactNode;
}

export function Screen({ footer, children, ...header }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <Header {...header} />
      <FormScrollView bottomInset={footer ? 0 : insets.bottom}>{children}</FormScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
