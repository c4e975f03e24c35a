import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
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

const SharedTextContext = createContext<TextContext | null>(null);

/** Subscribes to the language and units once, instead of once for each component that shows text. */
export function TextContextProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const formats = useAppState(
    useShallow(({ settings: { language, pressureUnit, weightUnit, tempUnit } }) => ({
      language,
      pressureUnit,
      weightUnit,
      tempUnit,
    })),
  );
  const context = useMemo(() => ({ ...formats, t }), [formats, t]);
  return <SharedTextContext value={context}>{children}</SharedTextContext>;
}

export function useTextContext(): TextContext {
  const context = useContext(SharedTextContext);
  if (!context) throw new Error('useTextContext requires a TextContextProvider.');
  return context;
}
