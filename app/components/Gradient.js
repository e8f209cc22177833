import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';

const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Fills its parent with one of `theme.gradients`. The accent runs corner to corner; the others, top to bottom. */
export default function Gradient({ name = 'accent', style }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}
      {...(name === 'accent' && ACROSS)}
    />
  );
}
