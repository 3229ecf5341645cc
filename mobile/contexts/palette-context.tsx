import type { Preferences } from '@leeway/core/records/schema';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, PALETTES } from '@/constants/palette';
import { matchSystemParts } from '@/lib/platform/system-parts';

const PaletteContext = createContext<Palette>(PALETTES.light);

export function PaletteProvider({
  theme,
  children,
}: {
  theme: Preferences['theme'];
  children: ReactNode;
}): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? system : theme];
  useEffect(() => {
    matchSystemParts(theme);
    void setBackgroundColorAsync(palette.page);
  }, [theme, palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook that gives a component's styles in the current palette. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (palette: Palette): Styles =>
    (sheets[palette.scheme] ??= StyleSheet.create(describe(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
