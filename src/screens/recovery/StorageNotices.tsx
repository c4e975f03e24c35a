import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/buttons/IconButton';
import { StatusBanner } from '../../components/layout/Banner';
import { useAppState, useRuntime } from '../../db/hooks';
import { selectSaveFailure } from '../../db/selectors';
import { SPACING } from '../../theme/layout';

/** Reports load and save failures below whichever screen is open. */
export function StorageNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const insets = useSafeAreaInsets();
  const loadFailures = useAppState((state) => state.loadFailures);
  const saveFailure = useAppState(selectSaveFailure);
  if (loadFailures.length === 0 && saveFailure === null) return null;

  return (
    <ScrollView
      style={styles.notices}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
    >
      {saveFailure !== null && (
        <StatusBanner
          tone="warning"
          title={t('storage.notSaved')}
          message={t(`storage.${saveFailure}`)}
        />
      )}
      {loadFailures.map(({ key, failure }) => (
        <StatusBanner
          key={key}
          tone="warning"
          title={t(`storage.files.${key}`)}
          message={t(`storage.${failure}`)}
          action={
            <IconButton
              icon={X}
              color="warningText"
              label={t('common.dismiss')}
              onPress={() => actions.dismissLoadFailure(key)}
            />
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '30%' },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
