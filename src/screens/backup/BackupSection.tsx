import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportReview } from './ImportReview';
import { ActionRow } from '../../components/buttons/ActionRow';
import { StatusBanner } from '../../components/layout/Banner';
import { Section } from '../../components/layout/Section';
import { Sheet, SheetScrollView } from '../../components/layout/Sheet';
import { type BackupError, createBackupFile, readBackupFile } from '../../db/files/backup';
import { useRuntime } from '../../db/hooks';
import { MAX_PROFILE_COUNT } from '../../utils/profiles/profileList';
import type { Profile } from '../../utils/profiles/types';

type BackupState =
  | { status: 'idle' | 'busy' }
  | { status: 'failed'; error: BackupError | 'unreadable' | 'exportFailed' }
  | { status: 'reviewing'; profiles: Profile[] };

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const [state, setState] = useState<BackupState>({ status: 'idle' });

  async function exportBackup(): Promise<void> {
    const { fileName, text } = createBackupFile(store.getState().profiles, new Date());
    try {
      await services.fileExchange.shareJsonFile(fileName, text);
    } catch {
      setState({ status: 'failed', error: 'exportFailed' });
    }
  }

  async function pickBackup(): Promise<void> {
    setState({ status: 'busy' });
    try {
      const file = await services.fileExchange.pickFile();
      if (file === null) return setState({ status: 'idle' });
      const content = await readBackupFile(file);
      setState(
        'error' in content ? { status: 'failed', ...content } : { status: 'reviewing', ...content },
      );
    } catch {
      setState({ status: 'failed', error: 'unreadable' });
    }
  }

  return (
    <>
      <Section title={t('backup.title')}>
        <ActionRow label={t('backup.export')} trailingIcon={Share} onPress={exportBackup} />
        <ActionRow
          label={t('backup.import')}
          trailingIcon={Download}
          isDisabled={state.status === 'busy'}
          onPress={pickBackup}
        />
      </Section>
      {(state.status === 'failed' || state.status === 'reviewing') && (
        <Sheet title={t('backup.title')} onClosed={() => setState({ status: 'idle' })}>
          <SheetScrollView>
            {state.status === 'failed' ? (
              <StatusBanner
                tone="warning"
                message={t(`backup.errors.${state.error}`, { max: MAX_PROFILE_COUNT })}
              />
            ) : (
              <ImportReview importedProfiles={state.profiles} />
            )}
          </SheetScrollView>
        </Sheet>
      )}
    </>
  );
}
