import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, PALETTES } from '@/constants/colors';

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Styles that depend on the palette, built once for each: `const useStyles = themedStyles((colors) => …)`. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<keyof typeof PALETTES, Styles>> = {};
  const stylesFor = (scheme: keyof typeof PALETTES): Styles =>
    (built[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles(): Styles {
    return stylesFor(useScheme());
  };
}
