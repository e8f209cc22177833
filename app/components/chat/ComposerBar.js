import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_GROWTH } from '../../constants/theme';
import { MostGrowth, makeStyles, useTheme } from '../../hooks/useTheme';

/** The foot of a room, clear of the home indicator. */
export default function ComposerBar({ children }) {
  const styles = useStyles();
  const { space } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <MostGrowth value={BAR_GROWTH}>{children}</MostGrowth>
    </View>
  );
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
