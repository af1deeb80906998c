import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT } from '../theme/palettes';
import { PaletteContext } from '../theme/usePalette';
import { useStored } from './ServicesProvider';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const chosen = useStored((state) => state.records.theme);
  const system = useColorScheme();
  const palette = (chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT;
  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
