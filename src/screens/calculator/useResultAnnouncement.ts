import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ANNOUNCEMENT_DEBOUNCE_MS } from '../../components/base/useAnnouncement';
import { useRuntime, useTextContext } from '../../db/hooks';
import { selectNotices, selectRecommendation } from '../../db/selectors';
import type { AppState } from '../../db/store';
import { describePressures } from '../../utils/text/describeRecommendation';

/** Announces the result with its warnings after an edit. The text is built outside the edit's frame. */
export function useResultAnnouncement(): void {
  const { store } = useRuntime();
  const context = useTextContext();

  useEffect(() => {
    let recommendation = selectRecommendation(store.getState());
    let timer: ReturnType<typeof setTimeout> | undefined;

    function announceResult(state: AppState): void {
      const pressures = describePressures(selectRecommendation(state), context);
      const warningTitles = selectNotices(state, context).flatMap(({ title }) => title ?? []);
      AccessibilityInfo.announceForAccessibility([pressures, ...warningTitles].join('. '));
    }

    const unsubscribe = store.subscribe((state) => {
      if (selectRecommendation(state) === recommendation) return;
      recommendation = selectRecommendation(state);
      clearTimeout(timer);
      timer = setTimeout(announceResult, ANNOUNCEMENT_DEBOUNCE_MS, state);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, context]);
}
