import { useState } from 'react';

import type { BillingOutcome } from '../../db/billingActions';
import { useRuntime } from '../../db/hooks';

type TransactionKind = 'purchasePro' | 'restorePurchases' | 'manageSubscription';

interface Transaction {
  runningKind: TransactionKind | null;
  outcome: BillingOutcome | null;
  startTransaction(kind: TransactionKind): Promise<void>;
}

export function useTransaction(): Transaction {
  const { actions } = useRuntime();
  const [runningKind, setRunningKind] = useState<TransactionKind | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function startTransaction(kind: TransactionKind): Promise<void> {
    setRunningKind(kind);
    setOutcome(null);
    setOutcome(await actions[kind]());
    setRunningKind(null);
  }

  return { runningKind, outcome, startTransaction };
}
