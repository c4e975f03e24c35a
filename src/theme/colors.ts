import { createContext, useContext } from 'react';

import palettes from './colors.json';

export type Colors = typeof palettes.light;
export type ColorRole = keyof Colors;

/** The values are in JSON so that the app config and the widgets can read them too. */
export const PALETTES: Record<'light' | 'dark', Colors> = palettes;

export const ColorsContext = createContext<Colors>(PALETTES.light);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
