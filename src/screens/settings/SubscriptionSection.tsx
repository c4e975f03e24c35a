import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Text } from '../../components/base/Text';
import { ActionRow } from '../../components/buttons/ActionRow';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useAppState, useTextContext } from '../../db/hooks';
import { selectIsPro } from '../../db/selectors';
import type { Entitlement } from '../../utils/pro/types';
import { formatDate } from '../../utils/text/formatDate';
import type { TextContext } from '../../utils/text/formatNumber';
import { useOpenPaywall } from '../navigation/routes';
import { OutcomeBanner } from '../paywall/OutcomeBanner';
import { useTransaction } from '../paywall/useTransaction';

function describePlan(
  entitlement: Entitlement | null,
  { t, language }: TextContext,
): { name: string; term?: string } {
  if (entitlement === null) return { name: t('plan.free') };
  const name = t(entitlement.inTrial ? 'plan.trial' : 'plan.pro');
  if (entitlement.expiresAt === null) return { name };
  const date = formatDate(new Date(entitlement.expiresAt), language);
  if (!entitlement.willAutoRenew) return { name, term: t('plan.ends', { date }) };
  return { name, term: t(entitlement.inTrial ? 'plan.firstPayment' : 'plan.renews', { date }) };
}

export function SubscriptionSection(): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const openPaywall = useOpenPaywall();
  const activeEntitlement = useAppState((state) => (selectIsPro(state) ? state.entitlement : null));
  const { runningKind, outcome, startTransaction } = useTransaction();
  const plan = describePlan(activeEntitlement, context);
  return (
    <>
      <Section title={t('plan.title')}>
        <Row label={t('plan.status')} caption={plan.term}>
          <Text variant="bodyStrong">{plan.name}</Text>
        </Row>
        {activeEntitlement === null && (
          <ActionRow
            label={t('plan.upgrade')}
            color="accent"
            trailingIcon={ChevronRight}
            onPress={openPaywall}
          />
        )}
        <ActionRow
          label={t('billing.restore')}
          caption={runningKind === 'restorePurchases' ? t('billing.restoring') : undefined}
          isDisabled={runningKind === 'restorePurchases'}
          onPress={() => startTransaction('restorePurchases')}
        />
        <ActionRow
          label={t('plan.manage')}
          trailingIcon={ExternalLink}
          onPress={() => startTransaction('manageSubscription')}
        />
      </Section>
      <OutcomeBanner outcome={outcome} />
    </>
  );
}
