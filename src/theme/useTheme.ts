import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette, type Scheme } from './colors';

/** The system's scheme, read once at the root so that every part changes together. */
export const SystemScheme = createContext<Scheme>('light');

/** True on Drive, which is always dark and is read in a glance. */
export const InCar = createContext(false);

export function useScheme(): Scheme {
  return use(InCar) ? 'dark' : use(SystemScheme);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each scheme once, and gives the hook that picks. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
