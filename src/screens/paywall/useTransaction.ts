import { useState } from 'react';

import type { BillingOutcome } from '../../db/billingActions';
import { useAppState, useRuntime } from '../../db/hooks';
import { selectIsPro } from '../../db/selectors';

type TransactionKind = 'purchasePro' | 'restorePurchases' | 'manageSubscription';

interface Transaction {
  runningKind: TransactionKind | null;
  outcome: BillingOutcome | null;
  startTransaction(kind: TransactionKind): Promise<void>;
}

export function useTransaction(): Transaction {
  const { actions } = useRuntime();
  const isPro = useAppState(selectIsPro);
  const [runningKind, setRunningKind] = useState<TransactionKind | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function startTransaction(kind: TransactionKind): Promise<void> {
    setRunningKind(kind);
    setOutcome(null);
    setOutcome(await actions[kind]());
    setRunningKind(null);
  }

  // The entitlement can change after a transaction, for example on another screen.
  const isOutdated = isPro ? outcome === 'nothingToRestore' : outcome === 'success';
  return { runningKind, outcome: isOutdated ? null : outcome, startTransaction };
}
