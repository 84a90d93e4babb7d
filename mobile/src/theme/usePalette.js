import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { PALETTES } from '.';

export function usePalette() {
  const choice = useSelector((state) => state.appearance);
  const system = useColorScheme();
  return PALETTES[choice === 'auto' ? system : choice] ?? PALETTES.dark;
}

/** Builds a style sheet for each palette, and gives the hook that picks the current one. */
export function themedStyles(describe) {
  const sheets = {
    dark: StyleSheet.create(describe(PALETTES.dark)),
    light: StyleSheet.create(describe(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[usePalette().scheme];
  };
}
