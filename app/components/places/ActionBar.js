import { View } from 'react-native';
import { BAR_GROWTH } from '../../constants/theme';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { MostGrowth, makeStyles, useTheme } from '../../hooks/useTheme';

/** Holds a screen's main buttons under its scrolling content, clear of the home indicator. */
export default function ActionBar({ children }) {
  const styles = useStyles();
  const { space } = useTheme();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(useBottomSpace(), space.md) }]}>
      <MostGrowth value={BAR_GROWTH}>{children}</MostGrowth>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
