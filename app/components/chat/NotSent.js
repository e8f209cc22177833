import { use } from 'react';
import { View } from 'react-native';
import { useSendObstacle } from '../../hooks/useChat';
import { makeStyles } from '../../hooks/useTheme';
import Button from '../Button';
import Problem from '../Problem';
import { unsentActions } from './messageActions';
import { RoomContext } from './roomContext';

/** Why a message failed, and the two likeliest things to do about it. A long press offers the rest. */
export default function NotSent({ entry }) {
  const styles = useStyles();
  const { room, edit } = use(RoomContext);
  const canSend = useSendObstacle(room.cell) === null;
  return (
    <View style={styles.note}>
      <Problem variant="caption" style={styles.reason}>
        {`Not sent. ${entry.failure.message}`}
      </Problem>
      <View style={styles.actions}>
        {unsentActions({ entry, edit, canSend })
          .slice(0, 2)
          .map(({ label, icon, onPress }) => (
            <Button key={label} compact kind="plain" title={label} icon={icon} onPress={onPress} />
          ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  note: { alignItems: 'flex-end', paddingTop: 2 },
  reason: { paddingLeft: 64, paddingRight: space.lg, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
