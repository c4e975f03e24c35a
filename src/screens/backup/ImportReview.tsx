import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Button } from '../../components/buttons/Button';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { StatusBanner } from '../../components/layout/Banner';
import { useCloseSheet } from '../../components/layout/Sheet';
import { useAppState, useRuntime } from '../../db/hooks';
import { selectIsPro } from '../../db/selectors';
import { SPACING } from '../../theme/layout';
import { IMPORT_MODES, type ImportMode, planImport } from '../../utils/profiles/planImport';
import type { Profile } from '../../utils/profiles/types';
import { describeImport } from '../../utils/text/describeImport';

/** Says what an import will change, and applies it once the rider agrees. */
export function ImportReview({ importedProfiles }: { importedProfiles: Profile[] }): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useRuntime();
  const closeSheet = useCloseSheet();
  const isPro = useAppState(selectIsPro);
  const currentProfiles = useAppState((state) => state.profiles);
  const [mode, setMode] = useState<ImportMode>('add');
  const [importedCount, setImportedCount] = useState<number | null>(null);
  const plan = planImport(currentProfiles, importedProfiles, mode);

  function confirmReplacement(): Promise<boolean> {
    return services.dialogs.confirmDestructiveAction({
      title: t('backup.replaceTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('backup.confirm.replace'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function applyImport(): Promise<void> {
    if (mode === 'replace' && !(await confirmReplacement())) return;
    actions.replaceProfiles(plan.profiles);
    setImportedCount(plan.added.length);
  }

  if (importedCount !== null) {
    return (
      <>
        <StatusBanner tone="success" message={t('backup.imported', { count: importedCount })} />
        <Button label={t('common.done')} onPress={closeSheet} />
      </>
    );
  }
  return (
    <>
      <ChoiceRow
        label={t('backup.contains', { count: importedProfiles.length })}
        options={IMPORT_MODES}
        value={mode}
        getOptionLabel={(option) => t(`backup.mode.${option}`)}
        onChange={setMode}
      />
      <View style={styles.changes}>
        {describeImport(plan, isPro, t).map((sentence) => (
          <Text key={sentence} variant="label">
            {sentence}
          </Text>
        ))}
      </View>
      <Button
        label={t(`backup.confirm.${mode}`)}
        isDisabled={plan.exceedsLimit || plan.added.length === 0}
        onPress={applyImport}
      />
    </>
  );
}

const styles = StyleSheet.create({ changes: { gap: SPACING.sm, minHeight: 120 } });
