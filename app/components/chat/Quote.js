import { use, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../hooks/useTheme';
import { quotedMessage } from '../../services/chat/history';
import { useSession } from '../../stores/session';
import { gist } from '../../utils/chatWords';
import Text from '../Text';
import { RoomContext } from './roomContext';

/** The message that a reply refers to. Its words are read from the original each time, so they end with it. */
export default function Quote({ id, isDraft = false, onAccent = false }) {
  const styles = useStyles();
  const { history } = use(RoomContext).room;
  const quoted = useStore(history.store, (state) => quotedMessage(state, id));
  const isOwn = useSession(({ user }) => user?.id) === quoted?.senderId;
  useEffect(() => history.wantQuote(id), [history, id]);

  return (
    <View style={styles.quote}>
      <View style={[styles.bar, !quoted && styles.idleBar, onAccent && styles.barOnAccent]} />
      <View style={styles.words}>
        {quoted && (
          <Text variant="caption" tone={onAccent ? 'onAccent' : 'text'} numberOfLines={1} selectable={false}>
            {isDraft ? `Replying to ${isOwn ? 'yourself' : quoted.handle}` : isOwn ? 'You' : quoted.handle}
          </Text>
        )}
        <Text
          tone={onAccent ? 'onAccent' : 'secondary'}
          style={!quoted && styles.missing}
          numberOfLines={1}
          selectable={false}
        >
          {quoted ? gist(quoted) : quoted === null ? 'This message is gone' : 'An earlier message'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  quote: {
    minHeight: size.target,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  bar: { width: 3, borderRadius: radius.pill, backgroundColor: colors.accent },
  idleBar: { backgroundColor: colors.border },
  barOnAccent: { backgroundColor: colors.onAccent },
  missing: { fontStyle: 'italic' },
  words: { flexShrink: 1, justifyContent: 'center' },
}));
