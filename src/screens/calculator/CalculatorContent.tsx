import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalculatorHeader } from './CalculatorHeader';
import { SetupInputs } from './inputs/SetupInputs';
import { NoticeOverlay, WarningLine } from './NoticeOverlay';
import { ResultDetails } from './ResultDetails';
import { ResultValues } from './ResultValues';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useResultAnnouncement } from './useResultAnnouncement';
import { useIsSmallScreen } from '../../components/base/useIsSmallScreen';
import { DarkPanel } from '../../components/layout/DarkPanel';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { RADIUS, SPACING } from '../../theme/layout';

/** The largest part of the window that notices may cover. */
const NOTICE_HEIGHT_FRACTION = 0.3;

export type CalculatorSheet = 'profileSwitcher' | 'fineTune';

interface CalculatorContentProps {
  onOpenSheet(sheet: CalculatorSheet): void;
}

/** Each child subscribes to the state it shows, so an edit does not render this component. */
export const CalculatorContent = memo(function CalculatorContent({
  onOpenSheet,
}: CalculatorContentProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useSafeAreaInsets();
  const maxNoticeHeight = useWindowDimensions().height * NOTICE_HEIGHT_FRACTION + insets.bottom;
  useResultAnnouncement();
  const details = <ResultDetails onFineTune={() => onOpenSheet('fineTune')} />;

  return (
    <View style={styles.screen}>
      <ScreenFrame>
        <CalculatorHeader onOpenSwitcher={() => onOpenSheet('profileSwitcher')} />
        <View style={styles.result}>
          <ResultValues isCollapsed={isSmallScreen || isKeyboardVisible} details={details} />
          {isKeyboardVisible && <WarningLine />}
        </View>
        <FormScrollView bottomInset={maxNoticeHeight}>
          {isSmallScreen && <DarkPanel style={styles.details}>{details}</DarkPanel>}
          <SetupInputs />
        </FormScrollView>
      </ScreenFrame>
      <NoticeOverlay maxHeight={maxNoticeHeight} />
    </View>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  result: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  details: { marginTop: -SPACING.sm, paddingTop: SPACING.xs, borderRadius: RADIUS.card },
});
