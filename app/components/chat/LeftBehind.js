import { useNavigation } from '@react-navigation/native';
import { useUnsent } from '../../hooks/useChat';
import { makeStyles } from '../../hooks/useTheme';
import { gist } from '../../utils/chatWords';
import Card from '../Card';
import Text from '../Text';

/** Unsent messages whose room has dropped off the list since the user moved on, so that their text can be reached. */
export default function LeftBehind({ rooms }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const entries = useUnsent(({ failure, payload }) => failure && !rooms.some(({ id }) => id === payload.roomId));

  return entries.map(({ id, payload, failure }) => (
    <Card key={id} onPress={() => navigation.navigate('ChatRoom', { cell: payload.roomId })} style={styles.card}>
      <Text variant="reading" numberOfLines={2}>
        {gist(payload)}
      </Text>
      <Text variant="caption" tone="danger">{`Not sent. ${failure.message}`}</Text>
    </Card>
  ));
}

const useStyles = makeStyles(({ colors, space }) => ({ card: { gap: space.xs, borderColor: colors.danger } }));
