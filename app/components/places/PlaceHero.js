import { LinearGradient } from 'expo-linear-gradient';
import { View, useWindowDimensions } from 'react-native';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import Gradient from '../Gradient';
import Icon from '../Icon';

const SHARE_OF_SCREEN = 0.3;

/** The summary card rises this far into the hero. */
const OVERLAP = 44;

export default function PlaceHero({ category }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  return (
    <View style={[styles.hero, { height }]}>
      <Gradient name="hero" />
      <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.fade} />
      <Icon name={CATEGORY_LOOKS[category].icon} size={Math.min(96, height * 0.4)} style={styles.icon} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  hero: { alignItems: 'center', justifyContent: 'center', marginBottom: -OVERLAP },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '40%' },
  icon: { color: dark ? colors.accent : colors.card, opacity: dark ? 0.4 : 0.8 },
}));
