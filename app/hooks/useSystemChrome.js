import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useSettings } from '../stores/settings';
import { useTheme } from './useTheme';

/** Carries the chosen theme to what the system draws: the window behind the app, keyboards, pickers and scroll bars. */
export function useSystemChrome() {
  const chosen = useSettings((settings) => settings.theme);
  const { name, colors } = useTheme();

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.page);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = name;
  }, [colors, name]);

  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);
}
