import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import Gradient from '../Gradient';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';

/** A full-screen step with no header: `children` take the room, and `actions` rest at the bottom. */
export default function Stage({ children, actions }) {
  const styles = useStyles();
  const { dark, space } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      {dark && <Gradient name="hero" />}
      <ScrollBody contentStyle={[styles.body, { paddingTop: top + space.lg }]}>
        <View style={styles.middle}>{children}</View>
        <View style={styles.actions}>{actions}</View>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  body: { paddingHorizontal: 0 },
  middle: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: space.sm, paddingHorizontal: space.xl },
}));
