import { View, useWindowDimensions } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import Text from '../Text';
import Halo from './Halo';

const WORDS_AND_BUTTONS = 380;

/** One idea: a picture, a title and a sentence or two. */
export default function Slide({ emoji, satellites, title, message, style }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const picture = Math.min(270, Math.max(120, (height - WORDS_AND_BUTTONS) * 0.75));
  return (
    <View style={[styles.slide, style]}>
      <Halo emoji={emoji} satellites={satellites} size={picture} />
      <Text role="heading" variant="display" centred style={styles.title}>
        {title}
      </Text>
      <Text variant="reading" tone="secondary" centred>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  slide: { alignItems: 'center', gap: space.md, paddingHorizontal: space.xl, paddingTop: space.md },
  title: { marginTop: space.md },
}));
