import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useUnsent } from '../../hooks/useChat';
import { useClockValue } from '../../hooks/useClockValue';
import { makeStyles } from '../../hooks/useTheme';
import { useChatDrafts } from '../../stores/chatDrafts';
import { lastActivity, members } from '../../utils/chatWords';
import { compassPoint } from '../../utils/rooms';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';
import AreaGrid from './AreaGrid';
import CountBadge from './CountBadge';

/** The user's own loose ends in a room, which matter more to them than its statistics. */
function useLooseEnd(cell) {
  const unsent = useUnsent(({ payload }) => payload.roomId === cell);
  const draft = useChatDrafts((drafts) => drafts[cell]?.text.trim());
  const failed = unsent.filter(({ failure }) => failure).length;
  if (failed > 0) return { tone: 'danger', text: `${failed} not sent` };
  if (unsent.length > 0) return { tone: 'secondary', text: 'Sending…' };
  return draft ? { tone: 'accentText', text: `Draft: ${draft}` } : null;
}

/** One of the nine rooms around the cell `centre`. */
export default function RoomRow({ room, centre }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, label, memberCount, lastMessageAt, unreadCount } = room;
  const isOwn = id === centre;
  const activity = useClockValue((now) => lastActivity(lastMessageAt, now));
  const looseEnd = useLooseEnd(id);
  const facts = memberCount > 0 ? `${members(memberCount)} · ${activity ?? 'quiet'}` : memberCount === 0 && 'Quiet';
  const place = isOwn ? 'your area' : compassPoint(centre, id);

  return (
    <Tappable
      label={[label, facts, looseEnd?.text, unreadCount > 0 && `${unreadCount} unread`, place]
        .filter(Boolean)
        .join(', ')}
      pressedScale={0.98}
      onPress={() => navigation.navigate('ChatRoom', { cell: id })}
      style={[styles.row, isOwn && styles.own]}
    >
      <AreaGrid centre={centre} cell={id} size={isOwn ? 48 : 40} />
      <View style={styles.words}>
        <Text variant={isOwn ? 'title' : 'strong'} style={styles.start}>
          {label}
        </Text>
        {facts ? <Text tone={activity ? 'secondary' : 'faint'}>{facts}</Text> : null}
        {looseEnd && (
          <Text variant="label" tone={looseEnd.tone} numberOfLines={1}>
            {looseEnd.text}
          </Text>
        )}
      </View>
      {unreadCount > 0 ? <CountBadge count={unreadCount} /> : <Icon name="chevron-forward" size={18} tone="faint" />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  own: { paddingVertical: space.lg },
  words: { flex: 1 },
  start: { textAlign: 'left' },
}));
