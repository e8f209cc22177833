import { View } from 'react-native';
import { MostGrowth, makeStyles } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import StandHereButton from '../StandHereButton';
import MapCredit from './MapCredit';
import { useFloatingStyle } from './MapTopBar';

export const CONTROLS_HEIGHT = 76;

const BUTTONS = { width: 112, height: CONTROLS_HEIGHT };
const CREDIT = { width: 164, height: 28 };

/** The shapes that the controls cover in a frame's lower right corner. */
export const underControls = (frame) =>
  [BUTTONS, CREDIT].map((box) => ({ ...box, x: (frame.width - box.width) / 2, y: (frame.height - box.height) / 2 }));

/** The buttons and the credit that sit along the lower edge of the visible map. */
export default function MapControls({ map }) {
  const styles = useStyles();
  const floating = useFloatingStyle();
  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <MostGrowth value={1}>{map.away && <StandHereButton at={map.camera} style={floating} />}</MostGrowth>
        <IconButton kind="floating" icon="list" label="List what is on the map" onPress={map.listAll} />
        <IconButton
          kind="floating"
          icon={map.away ? 'navigate-outline' : 'navigate'}
          label="Recentre"
          disabled={!map.target}
          onPress={map.recentre}
        />
      </View>
      <MapCredit />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  controls: { height: CONTROLS_HEIGHT, gap: 6, paddingHorizontal: space.md, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm, pointerEvents: 'box-none' },
}));
