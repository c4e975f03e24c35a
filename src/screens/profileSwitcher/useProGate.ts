import { useCallback } from 'react';

import { useCloseSheet } from '../../components/layout/Sheet';
import { useAppState } from '../../db/hooks';
import { selectIsPro } from '../../db/selectors';
import { useOpenPaywall } from '../navigation/routes';

interface ProGate {
  isPro: boolean;
  /** Calls `action` with Pro. Without Pro, closes the sheet and opens the Paywall. */
  runWithPro(action: () => void): void;
}

export function useProGate(): ProGate {
  const isPro = useAppState(selectIsPro);
  const closeSheet = useCloseSheet();
  const openPaywall = useOpenPaywall();
  const runWithPro = useCallback(
    (action: () => void) => (isPro ? action() : closeSheet(openPaywall)),
    [isPro, closeSheet, openPaywall],
  );
  return { isPro, runWithPro };
}
