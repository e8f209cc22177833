import { Text as NativeText } from 'react-native';
import { useTheme } from '../hooks/useTheme';

// Headings are large already, so they grow less than body text when the system's text size does.
const MOST_GROWTH = { display: 1.4, header: 1.3, title: 1.5 };

/**
 * `variant` names a key of `theme.type` and `tone` a key of `theme.colors`.
 * The text takes its direction from its own first letters, so Arabic and Hebrew read properly.
 */
export default function Text({ variant = 'body', tone = 'text', centred, style, ...rest }) {
  const { type, colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      style={[type[variant], { color: colors[tone] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
