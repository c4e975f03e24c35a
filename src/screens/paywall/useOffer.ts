import { useEffect, useState } from 'react';

import { useRuntime } from '../../db/hooks';
import { SERVICE_TIMEOUT_MS, withTimeout } from '../../db/withTimeout';
import type { Offer } from '../../utils/pro/types';

interface OfferState {
  offer: Offer | null;
  isUnavailable: boolean;
  reloadOffer(): void;
}

/** Loads the store's offer. An offer that arrives after the timeout is still shown. */
export function useOffer(): OfferState {
  const { billing } = useRuntime().services;
  const [offer, setOffer] = useState<Offer | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    withTimeout(billing.getOffer().then(setOffer), SERVICE_TIMEOUT_MS).catch(() =>
      setHasFailed(true),
    );
  }, [billing, hasFailed]);

  return {
    offer,
    isUnavailable: hasFailed && offer === null,
    reloadOffer: () => setHasFailed(false),
  };
}
