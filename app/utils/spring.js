import { Animated, Platform } from 'react-native';

/** The one spring that presses and the tab bar share. */
export const springTo = (value, toValue) =>
  Animated.spring(value, { toValue, speed: 30, bounciness: 6, useNativeDriver: Platform.OS !== 'web' }).start();
