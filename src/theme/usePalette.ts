import { createContext, useContext } from 'react';
import { LIGHT, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
