import { ScrollView } from 'react-native';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useTheme } from '../hooks/useTheme';

/** A screen's scrolling content, padded, spaced and clear of whatever covers the bottom edge. */
export default function ScrollBody({ contentStyle, ...rest }) {
  const { space } = useTheme();
  const paddingBottom = useBottomSpace() + space.lg;
  return (
    <ScrollView
      // The frame makes room for the keyboard. Only this has iOS scroll the focused field into what is left.
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1, padding: space.lg, gap: space.lg, paddingBottom }, contentStyle]}
      {...rest}
    />
  );
}
