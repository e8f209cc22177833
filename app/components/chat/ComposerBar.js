import { useEffect, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../hooks/useTheme';

// Android has no event for a keyboard that is about to move.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

function useKeyboardIsOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

/** The foot of a room. It clears the home indicator, except while the keyboard covers that. */
export default function ComposerBar({ children }) {
  const styles = useStyles();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useKeyboardIsOpen() ? space.sm : Math.max(bottom, space.sm);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    flexShrink: 1,
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
