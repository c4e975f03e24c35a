import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoveActions } from './useMoveActions';
import { useProGate } from './useProGate';
import { ActionRow } from '../../components/buttons/ActionRow';
import { SheetScrollView } from '../../components/layout/Sheet';
import { useAppState, useRuntime } from '../../db/hooks';
import { selectActiveProfile } from '../../db/selectors';
import { MAX_PROFILE_COUNT } from '../../utils/profiles/profileList';
import { appendNameSuffix } from '../../utils/profiles/profileName';
import type { Profile } from '../../utils/profiles/types';

const MOVE_ICONS = { moveUp: ArrowUp, moveDown: ArrowDown };

interface ProfileMenuProps {
  profile: Profile;
  onRename(): void;
  onDone(): void;
}

export function ProfileMenu({ profile, onRename, onDone }: ProfileMenuProps): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useRuntime();
  const { isPro, runWithPro } = useProGate();
  const moveActions = useMoveActions(profile.id);
  const profileCount = useAppState((state) => state.profiles.length);
  const isActive = useAppState((state) => selectActiveProfile(state).id === profile.id);

  function duplicateProfile(): void {
    actions.duplicateProfile(profile, appendNameSuffix(profile.name, t('profiles.copySuffix')));
    onDone();
  }

  async function deleteProfile(): Promise<void> {
    const isConfirmed = await services.dialogs.confirmDestructiveAction({
      title: t('profiles.deleteTitle', { name: profile.name }),
      message: t('common.cannotUndo'),
      confirmLabel: t('profiles.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    onDone();
    actions.deleteProfile(profile.id);
  }

  return (
    <SheetScrollView>
      <ActionRow
        icon={Pencil}
        label={t('profiles.rename')}
        isLocked={!isPro && !isActive}
        onPress={isActive ? onRename : () => runWithPro(onRename)}
      />
      <ActionRow
        icon={Copy}
        label={t('profiles.duplicate')}
        isLocked={!isPro}
        isDisabled={profileCount >= MAX_PROFILE_COUNT}
        onPress={() => runWithPro(duplicateProfile)}
      />
      {moveActions.map(({ name, label, moveProfile }) => (
        <ActionRow
          key={name}
          icon={MOVE_ICONS[name]}
          label={label}
          isLocked={!isPro}
          onPress={() => {
            moveProfile();
            onDone();
          }}
        />
      ))}
      <ActionRow
        icon={Trash}
        color="error"
        label={t('profiles.delete')}
        caption={profileCount === 1 ? t('profiles.lastProfile') : undefined}
        isDisabled={profileCount === 1}
        onPress={deleteProfile}
      />
    </SheetScrollView>
  );
}
