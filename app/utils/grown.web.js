import { StyleSheet } from 'react-native';

// The browser's text size, as a multiple of its usual 16 px. It has no effect by itself on sizes given in pixels.
const CHOSEN = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** A text style at the size that the user has chosen, up to `most` times its own. */
export function grown(style, most) {
  const scale = Math.min(CHOSEN, most);
  if (!(scale > 1)) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
