import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/base/Text';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/layout/Banner';
import { useAppState, useTextContext } from '../../db/hooks';
import { selectNotices } from '../../db/selectors';
import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import type { Notice } from '../../utils/text/describeNotices';

const NoticeItem = memo(function NoticeItem({ title, message }: Notice): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(true);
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
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    />
  );
});

function NoticeList(): ReactElement[] {
  const context = useTextContext();
  const notices = useAppState((state) => selectNotices(state, context));
  return notices.map((notice) => <NoticeItem key={notice.title ?? notice.message} {...notice} />);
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
