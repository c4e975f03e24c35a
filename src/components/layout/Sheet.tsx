import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { Header } from './Header';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';

/** `afterClose` runs once, after the sheet has been unmounted. */
type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  const closeSheet = useContext(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet requires an enclosing Sheet.');
  return closeSheet;
}

interface SheetProps {
  title: string;
  onBack?(): void;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClosed(): void;
  children: ReactNode;
}

/** A bottom sheet that opens when it is mounted. */
export function Sheet({ title, onBack, onClosed, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const sheetRef = useRef<ActionSheetRef>(null);
  const afterCloseRef = useRef<() => void>(undefined);

  useLayoutEffect(() => sheetRef.current?.show(), []);
  useEffect(() => () => afterCloseRef.current?.(), []);

  const closeSheet = useCallback<CloseSheet>((afterClose) => {
    afterCloseRef.current = afterClose;
    sheetRef.current?.hide();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      testIDs={{ sheet: 'sheet' }}
      // The sheet's own pan gesture would compete with sliders and drag handles.
      gestureEnabled={false}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.45}
      backdropProps={{ role: 'button', 'aria-label': t('common.dismiss') }}
      containerStyle={{ ...styles.container, backgroundColor: colors.surface }}
      onClose={onClosed}
    >
      <Header title={title} onBack={onBack} onClose={closeSheet} />
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
    </ActionSheet>
  );
}

export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    paddingTop: SPACING.sm,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
