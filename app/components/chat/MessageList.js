import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useBottomAnchor } from '../../hooks/useBottomAnchor';
import { useHistory, useUnsent } from '../../hooks/useChat';
import { useReadMarks } from '../../hooks/useReadMarks';
import { useReveal } from '../../hooks/useReveal';
import { makeStyles } from '../../hooks/useTheme';
import { isLoadedRange } from '../../services/chat/timeline';
import { useSession } from '../../stores/session';
import { chatRows, othersBetween } from '../../utils/chatRows';
import Button from '../Button';
import IconButton from '../IconButton';
import CountBadge from './CountBadge';
import EmptyRoom from './EmptyRoom';
import HistoryStart from './HistoryStart';
import MessageRow from './MessageRow';
import { MessageScroller } from './MessageScroller';

const FROM_BOTTOM = { startRenderingFromBottom: true };
const A_SCREENFUL = 30;
// A browser reports every scroll as a drag, so there the input would lose the focus with each new message. With iOS's
// 'interactive', the composer would hang in the air while the keyboard follows the finger.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

const keyOf = (row) => row.key;
const shapeOf = ({ message }) => (message.imageUrl || message.photo ? 'photo' : 'words');

export default function MessageList({ ref, room, lastReadId }) {
  const styles = useStyles();
  const list = useRef(null);
  const history = useHistory(room);
  const { messages, floor, older, source } = history;
  const unsent = useUnsent(({ payload }) => payload.roomId === room.cell);
  const userId = useSession(({ user }) => user?.id);
  const { atBottom, toBottom, release, follow, listProps } = useBottomAnchor(list);
  const { arrival, seenId } = useReadMarks({ cell: room.cell, history, lastReadId, atBottom });

  const unread = othersBetween(messages, arrival?.lastReadId, arrival?.newestAtEntry, userId);
  const hasAllUnread = unread.length > 0 && isLoadedRange(arrival.lastReadId, floor);
  const firstUnreadId = hasAllUnread ? unread[0].id : null;
  const rows = useMemo(
    () => chatRows({ messages, unsent, userId, firstUnreadId }),
    [messages, unsent, userId, firstUnreadId],
  );

  const { reveal, highlightedId } = useReveal({ list, rows, room, history, release });
  useImperativeHandle(ref, () => ({ reveal, toBottom }), [reveal, toBottom]);

  // The way to the unread line is offered until the reader has been up to it.
  const [topId, setTopId] = useState(null);
  const [reachedUnread, setReachedUnread] = useState(false);
  const noteTop = useCallback(({ viewableItems }) => setTopId(viewableItems[0]?.item?.message.id ?? null), []);
  if (!reachedUnread && topId && firstUnreadId && topId <= firstUnreadId) setReachedUnread(true);

  // A block or an expiry can leave too few rows to scroll, and scrolling is what asks for more.
  const needsMore = source === 'server' && floor !== null && older === 'idle' && messages.length < A_SCREENFUL;
  useEffect(() => void (needsMore && room.history.loadOlder()), [needsMore, room]);

  const drawRow = useCallback(
    ({ item: { key, ...row } }) => <MessageRow rowKey={key} highlighted={row.message.id === highlightedId} {...row} />,
    [highlightedId],
  );

  if (rows.length === 0) return <EmptyRoom room={room} history={history} />;
  const missed = atBottom ? 0 : othersBetween(messages, seenId, messages.at(-1)?.id, userId).length;

  return (
    <View style={styles.frame} onLayout={follow}>
      <FlashList
        ref={list}
        testID="messages"
        data={rows}
        renderItem={drawRow}
        keyExtractor={keyOf}
        getItemType={shapeOf}
        renderScrollComponent={MessageScroller}
        maintainVisibleContentPosition={FROM_BOTTOM}
        contentContainerStyle={styles.content}
        keyboardDismissMode={DISMISS_KEYBOARD}
        // Otherwise, with the keyboard up, a long press or Retry would only put it away.
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<HistoryStart floor={floor} older={older} onRetry={room.history.loadOlder} />}
        onStartReached={room.history.loadOlder}
        onStartReachedThreshold={2}
        onViewableItemsChanged={noteTop}
        {...listProps}
      />
      {unread.length > 0 && topId && !reachedUnread ? (
        <Button
          compact
          icon="arrow-up"
          title={`${unread.length}${hasAllUnread ? '' : '+'} unread`}
          onPress={() => reveal(firstUnreadId ?? arrival.lastReadId)}
          style={styles.toUnread}
        />
      ) : null}
      {!atBottom && (
        <View style={styles.toLatest}>
          <IconButton
            kind="floating"
            icon="chevron-down"
            label={missed > 0 ? `Jump to latest, ${missed} new` : 'Jump to latest'}
            onPress={toBottom}
          />
          <CountBadge count={missed} style={styles.missed} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, shadows, space }) => ({
  // The list runs on behind the header's round corners.
  frame: { flex: 1, minHeight: radius.header, marginTop: -radius.header },
  content: { paddingTop: radius.header, paddingBottom: space.md },
  toUnread: { position: 'absolute', top: radius.header + space.md, alignSelf: 'center', boxShadow: shadows.floating },
  toLatest: { position: 'absolute', right: space.md, bottom: space.md, alignItems: 'center' },
  missed: { position: 'absolute', top: -16 },
}));
