import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { StatusBanner } from '../../components/layout/Banner';
import { Screen } from '../../components/layout/Screen';

export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('recovery.title')}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <StatusBanner tone="warning" message={t('recovery.message')} />
    </Screen>
  );
}
