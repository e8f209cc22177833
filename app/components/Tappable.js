import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { springTo } from '../utils/spring';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: it dims and springs to `pressedScale` under a finger, or only dims with reduced motion. */
export default function Tappable({ role = 'button', label, pressedScale = 0.97, disabled, style, ...rest }) {
  const [pressed] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  const between = (from, to) => pressed.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const feedback = { opacity: between(1, 0.8), transform: [{ scale: between(1, still ? 1 : pressedScale) }] };

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => springTo(pressed, 1)}
      onPressOut={() => springTo(pressed, 0)}
      style={[feedback, style, disabled && { opacity: 0.5 }]}
      {...rest}
    />
  );
}
