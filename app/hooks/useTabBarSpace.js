import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './useTheme';

/** The height, from the screen's bottom edge, that the floating tab bar covers. */
export function useTabBarSpace() {
  const { size, space } = useTheme();
  // The bar may dip a little into the home indicator's margin.
  return size.tabBar + Math.max(useSafeAreaInsets().bottom - space.sm, space.md);
}
