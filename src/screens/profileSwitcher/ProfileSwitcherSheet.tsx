import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameForm, NewProfileForm } from './NameForm';
import { ProfileList } from './ProfileList';
import { ProfileMenu } from './ProfileMenu';
import { Sheet } from '../../components/layout/Sheet';
import { useAppState, useRuntime } from '../../db/hooks';

interface Page {
  name: 'list' | 'create' | 'menu' | 'rename';
  /** The profile whose menu was opened last. */
  profileId?: string;
}

export function ProfileSwitcherSheet({ onClosed }: { onClosed(): void }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const [page, setPage] = useState<Page>({ name: 'list' });
  const profile = useAppState((state) => state.profiles.find(({ id }) => id === page.profileId));
  const showList = (): void => setPage({ ...page, name: 'list' });
  const showMenu = useCallback((profileId: string) => setPage({ name: 'menu', profileId }), []);

  return (
    <Sheet
      title={page.name === 'list' ? t('profiles.title') : (profile?.name ?? t('profiles.new'))}
      onBack={page.name === 'list' ? undefined : showList}
      onClosed={onClosed}
    >
      {page.name === 'list' && (
        <ProfileList
          initialProfileId={profile?.id}
          onOpenMenu={showMenu}
          onCreate={() => setPage({ name: 'create' })}
        />
      )}
      {page.name === 'create' && <NewProfileForm />}
      {page.name === 'menu' && profile && (
        <ProfileMenu
          profile={profile}
          onRename={() => setPage({ ...page, name: 'rename' })}
          onDone={showList}
        />
      )}
      {page.name === 'rename' && profile && (
        <NameForm
          initialName={profile.name}
          submitLabel={t('profiles.save')}
          onSubmit={(name) => {
            actions.renameProfile(profile, name);
            showList();
          }}
        />
      )}
    </Sheet>
  );
}
