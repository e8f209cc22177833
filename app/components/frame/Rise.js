import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { springTo } from '../../utils/spring';

/** A view that springs up into its place when it is first drawn. */
export default function Rise({ style, ...rest }) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : 16));
  useEffect(() => springTo(translateY, 0), [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
