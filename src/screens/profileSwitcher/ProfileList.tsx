import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView as NativeScrollView, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { ProfileRow } from './ProfileRow';
import { useProGate } from './useProGate';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/buttons/Button';
import { useAppState, useRuntime } from '../../db/hooks';
import { SPACING } from '../../theme/layout';
import { MAX_PROFILE_COUNT } from '../../utils/profiles/profileList';
import type { Profile } from '../../utils/profiles/types';

interface ProfileListProps {
  onOpenMenu(profileId: string): void;
  onCreate(): void;
}

export function ProfileList({ onOpenMenu, onCreate }: ProfileListProps): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useRuntime();
  const { isPro, runWithPro } = useProGate();
  const profiles = useAppState((state) => state.profiles);
  const scrollRef = useAnimatedRef<NativeScrollView>();
  const isFull = profiles.length >= MAX_PROFILE_COUNT;
  const renderRow = useCallback(
    ({ item }: { item: Profile }) => <ProfileRow profile={item} onOpenMenu={onOpenMenu} />,
    [onOpenMenu],
  );

  return (
    <>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.list}>
        <Sortable.Grid
          customHandle
          data={profiles}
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
  list: { paddingHorizontal: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg },
});
