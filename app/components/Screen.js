import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import Gradient from './Gradient';

/**
 * A screen's ground: the page colour, or the sky. Text straight on the sky must take the `text` tone.
 * The app's frame already keeps every screen above the keyboard and below the banners.
 */
export default function Screen({ sky, style, children, ...rest }) {
  const styles = useStyles();
  return (
    <View style={[styles.screen, style]} {...rest}>
      {sky && <Gradient name="sky" />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
