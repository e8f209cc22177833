import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import Tappable from './Tappable';

/** A raised surface. With `onPress` the whole card is one button, so it must hold no other control. */
export default function Card({ style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Tappable : View;
  return <Surface style={[styles.card, style]} {...rest} />;
}

const useStyles = makeStyles(({ colors, dark, radius, shadows, space }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: dark ? colors.border : colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
