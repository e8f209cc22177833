import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import Row from './Row';
import Tappable from './Tappable';

/** A switch with its words. The whole row is the control, since a bare switch is smaller than a thumb. */
export default function ToggleRow({ title, hint, value, onChange, ...rest }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      label={title}
      accessibilityHint={hint}
      aria-checked={value}
      pressedScale={1}
      onPress={() => onChange(!value)}
      {...rest}
    >
      <Row title={title} hint={hint}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      </Row>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.faint,
    backgroundColor: colors.well,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, margin: 2, borderRadius: radius.pill, backgroundColor: colors.faint },
  thumbOn: { width: 23, height: 23, margin: 0, backgroundColor: colors.card },
}));
