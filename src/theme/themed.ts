import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

/** Makes a value for each palette, and gives a hook for the one in force. */
export function themed<T>(make: (palette: Palette) => T): () => T {
  const [light, dark] = [make(lightPalette), make(darkPalette)];
  return function useThemed() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}

export const usePalette = themed(palette => palette);
