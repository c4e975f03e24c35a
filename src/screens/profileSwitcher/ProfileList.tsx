import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  type ScrollView as NativeScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { MIN_ROW_HEIGHT, ProfileRow } from './ProfileRow';
import { useProGate } from './useProGate';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/buttons/Button';
import { useAppState, useRuntime } from '../../db/hooks';
import { selectActiveProfile } from '../../db/selectors';
import { SPACING } from '../../theme/layout';
import { MAX_PROFILE_COUNT } from '../../utils/profiles/profileList';
import type { Profile } from '../../utils/profiles/types';

/** The sortable list is not virtualized, so rows are mounted in pages as the rider scrolls. */
const PAGE_SIZE = 10;

interface ProfileListProps {
  /** The profile to scroll to. It defaults to the active one. */
  initialProfileId?: string;
  onOpenMenu(profileId: string): void;
  onCreate(): void;
}

export function ProfileList({
  initialProfileId,
  onOpenMenu,
  onCreate,
}: ProfileListProps): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useRuntime();
  const { isPro, runWithPro } = useProGate();
  const profiles = useAppState((state) => state.profiles);
  const scrollRef = useAnimatedRef<NativeScrollView>();
  const activeId = useAppState((state) => selectActiveProfile(state).id);
  const initialIndex = profiles.findIndex(({ id }) => id === (initialProfileId ?? activeId));
  const [rowCount, setRowCount] = useState(Math.max(PAGE_SIZE, initialIndex + 1));
  const hasScrolledRef = useRef(false);
  const isFull = profiles.length >= MAX_PROFILE_COUNT;
  const renderRow = useCallback(
    ({ item }: { item: Profile }) => <ProfileRow profile={item} onOpenMenu={onOpenMenu} />,
    [onOpenMenu],
  );

  function scrollToInitialRow(contentHeight: number): void {
    if (hasScrolledRef.current || contentHeight === 0) return;
    hasScrolledRef.current = true;
    const meanRowHeight = contentHeight / Math.min(rowCount, profiles.length);
    scrollRef.current?.scrollTo({
      y: Math.max(0, initialIndex - 1) * meanRowHeight,
      animated: false,
    });
  }

  function extendListNearEnd({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && rowCount < profiles.length) setRowCount(rowCount + PAGE_SIZE);
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        style={styles.viewport}
        contentContainerStyle={styles.list}
        onContentSizeChange={(_width, height) => scrollToInitialRow(height)}
        onScroll={({ nativeEvent }) => extendListNearEnd(nativeEvent)}
      >
        <Sortable.Grid
          customHandle
          data={profiles.slice(0, rowCount)}
          renderItem={renderRow}
          scrollableRef={scrollRef}
          // The handle must activate before the sheet's pan recognizer, which is always attached.
          dragActivationDelay={0}
          activeItemScale={1}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => services.haptics.playSelection()}
          onDragEnd={({ key, toIndex }) => runWithPro(() => actions.moveProfile(key, toIndex))}
        />
      </ScrollView>
      <View style={styles.footer}>
        {isFull && (
          <Text variant="caption" color="textSecondary">
            {t('profiles.full', { max: MAX_PROFILE_COUNT })}
          </Text>
        )}
        <Button
          label={t('profiles.new')}
          icon={isPro ? undefined : Lock}
          isDisabled={isFull}
          onPress={() => runWithPro(onCreate)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Less than a page, so that the list can always be scrolled to the next one.
  viewport: { maxHeight: (PAGE_SIZE - 1.5) * MIN_ROW_HEIGHT },
  list: { paddingHorizontal: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg },
});
