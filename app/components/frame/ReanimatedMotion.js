import { ReduceMotion, ReducedMotionConfig, useReducedMotion as useReducedAtLaunch } from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/** Reanimated, and so Explore's sheet, reads the reduced-motion setting only at launch. This passes on a change. */
export default function ReanimatedMotion() {
  const reduced = useReducedMotion();
  // While the two agree nothing is mounted, since that logs a warning in development.
  if (reduced === useReducedAtLaunch()) return null;
  return <ReducedMotionConfig mode={reduced ? ReduceMotion.Always : ReduceMotion.Never} />;
}
