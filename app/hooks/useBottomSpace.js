import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarSpace } from './useTabBarSpace';

/** What scrolling content must leave clear at the bottom: the tab bar on a tab, else the home indicator. */
export function useBottomSpace() {
  const onTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBar = useTabBarSpace();
  const { bottom } = useSafeAreaInsets();
  return onTab ? tabBar : bottom;
}
