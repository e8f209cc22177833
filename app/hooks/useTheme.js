import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes } from '../constants/theme';
import { useSettings } from '../stores/settings';

/** Holds part of the tree to one theme's name, as the always-dark welcome slides and photo viewer need. */
export const FixedTheme = createContext(null);

export function useTheme() {
  const fixed = useContext(FixedTheme);
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme();
  return themes[fixed ?? (chosen === 'system' ? system : chosen)] ?? themes.light;
}

/** Turns `theme => styles` into a hook. Each theme's sheet is built once. */
export function makeStyles(build) {
  const sheets = new Map();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
