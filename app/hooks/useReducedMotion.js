import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// One listener serves every pressable on screen.
const useMotion = create(() => ({ reduced: false }));
const remember = (reduced) => useMotion.setState({ reduced: Boolean(reduced) });

export function followMotionSetting() {
  AccessibilityInfo.isReduceMotionEnabled().then(remember);
  const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', remember);
  return () => listener?.remove();
}

export const useReducedMotion = () => useMotion((motion) => motion.reduced);
