import { palettes, type Palette, type Scheme } from '@bookbox/design';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

const PaletteContext = createContext(palettes.dark);

/** Follows the system's scheme. */
export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return <PaletteContext value={palettes[scheme]}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for styles that depend on the palette, built once for each scheme. */
export function themed<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useThemedStyles() {
    const palette = usePalette();
    return (built[palette.scheme] ??= build(palette));
  };
}
