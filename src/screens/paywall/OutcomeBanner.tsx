import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../components/layout/Banner';
import type { BillingOutcome } from '../../db/billingActions';

const OUTCOME_TONES = {
  success: 'success',
  pending: 'info',
  nothingToRestore: 'info',
  unavailable: 'warning',
} as const;

export function OutcomeBanner({
  outcome,
}: {
  outcome: BillingOutcome | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (outcome === null || outcome === 'cancelled') return null;
  return <StatusBanner tone={OUTCOME_TONES[outcome]} message={t(`billing.${outcome}`)} />;
}
