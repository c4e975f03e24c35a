import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Runtime } from './runtime';
import type { AppState } from './store';
import type { TextContext } from '../utils/text/formatNumber';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider.');
  return runtime;
}

/** Re-renders when the selected value changes. Wrap `selector` in useShallow if it builds an object. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, selector);
}

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  const formats = useAppState(
    useShallow(({ settings: { language, pressureUnit, weightUnit, tempUnit } }) => ({
      language,
      pressureUnit,
      weightUnit,
      tempUnit,
    })),
  );
  return useMemo(() => ({ ...formats, t }), [formats, t]);
}
