import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/base/Text';
import { useIsSmallScreen } from '../../components/base/useIsSmallScreen';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/layout/Banner';
import { useAppState, useTextContext } from '../../db/hooks';
import { selectNotices } from '../../db/selectors';
import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import type { Notice } from '../../utils/text/describeNotices';

const NoticeItem = memo(function NoticeItem({
  title,
  message,
  isExpandedByDefault,
}: Notice & { isExpandedByDefault: boolean }): ReactElement {
  const { t } = useTranslation();
  const [expandedOverride, setExpandedOverride] = useState<boolean | null>(null);
  const isExpanded = expandedOverride ?? isExpandedByDefault;
  if (title === undefined) {
    return (
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {message}
      </Text>
    );
  }
  return (
    <Banner
      tone="warning"
      title={title}
      message={isExpanded ? message : undefined}
      action={
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronUp}
          color="warningText"
          label={t(isExpanded ? 'notice.collapse' : 'notice.expand')}
          onPress={() => setExpandedOverride(!isExpanded)}
        />
      }
    />
  );
});

function NoticeList(): ReactElement[] {
  const context = useTextContext();
  const notices = useAppState((state) => selectNotices(state, context));
  const warningCount = notices.filter(({ title }) => title !== undefined).length;
  // More warnings than fit start collapsed, so that every title is visible.
  const maxExpandedCount = useIsSmallScreen() ? 1 : 2;
  return notices.map((notice) => (
    <NoticeItem
      key={notice.title ?? notice.message}
      {...notice}
      isExpandedByDefault={warningCount <= maxExpandedCount}
    />
  ));
}

/** Names the first warning while the keyboard covers the overlay. Its height never changes. */
export function WarningLine(): ReactElement {
  const context = useTextContext();
  const title = useAppState((state) => selectNotices(state, context)[0]?.title);
  return (
    <Text
      aria-hidden
      variant="labelStrong"
      color="warningText"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.note}
    >
      {title ?? ' '}
    </Text>
  );
}

/** Overlays the bottom of the screen, so that a notice never moves the control being edited. */
export function NoticeOverlay({ maxHeight }: { maxHeight: number }): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const context = useTextContext();
  const hasNotices = useAppState((state) => selectNotices(state, context).length > 0);

  if (!hasNotices) return null;
  return (
    <ScrollView
      persistentScrollbar
      style={[
        styles.overlay,
        { maxHeight, backgroundColor: colors.background, borderTopColor: colors.divider },
      ]}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
    >
      <NoticeList />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopWidth: 1 },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
