import { memo, use, useCallback } from 'react';
import { View } from 'react-native';
import { useSendObstacle } from '../../hooks/useChat';
import { useClockValue } from '../../hooks/useClockValue';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { dayName, lastMinutes, timeOfDay } from '../../utils/chatWords';
import Avatar from '../Avatar';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Bubble from './Bubble';
import { offerActions } from './messageActions';
import NotSent from './NotSent';
import { RoomContext } from './roomContext';
import SwipeToReply from './SwipeToReply';

const AVATAR = 32;

const DELIVERY = {
  sending: { name: 'time-outline', tone: 'faint' },
  sent: { name: 'checkmark', tone: 'faint' },
  'not sent': { name: 'alert-circle', tone: 'danger' },
};

function DayLabel({ time }) {
  const styles = useStyles();
  return (
    <Text variant="overline" tone="faint" centred style={styles.day}>
      {useClockValue((now) => dayName(time, now))}
    </Text>
  );
}

function UnreadLine() {
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="overline" tone="accentText">
        New messages
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

function Handle({ handle }) {
  const styles = useStyles();
  const { speakers } = useTheme();
  const color = speakers[[...handle].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % speakers.length];
  return (
    <Text variant="label" numberOfLines={1} style={[styles.handle, { color }]}>
      {handle}
    </Text>
  );
}

function Status({ minutesLeft, delivery }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.status}>
      {minutesLeft ? (
        <>
          <Icon name="hourglass-outline" size={13} tone="faint" />
          <Text variant="caption" tone="faint" maxFontSizeMultiplier={1.2}>{`${minutesLeft} min`}</Text>
        </>
      ) : (
        delivery && <Icon size={16} {...DELIVERY[delivery]} />
      )}
    </View>
  );
}

function MessageRow({ rowKey, message, entry, isOwn, startsDay, startsUnread, startsGroup, highlighted }) {
  const styles = useStyles();
  const minutesLeft = useClockValue((now) => (entry ? null : lastMinutes(message.expiresAt, now)));
  const delivery = isOwn && (entry ? (entry.failure ? 'not sent' : 'sending') : 'sent');
  const shared = use(RoomContext);
  const onOptions = () => offerActions({ message, entry, isOwn, ...shared });
  const canReply = useSendObstacle(shared.room.cell) === null && !entry;
  const onReply = useCallback(() => shared.reply(message.id), [shared, message.id]);
  const time = timeOfDay(message.createdAt);
  const details = [time, delivery, minutesLeft && `${minutesLeft} min left`].filter(Boolean).join(', ');

  return (
    <View>
      {startsDay && <DayLabel time={message.createdAt} />}
      {startsUnread && <UnreadLine />}
      {startsGroup && (
        // Each bubble's own label says who and when.
        <View aria-hidden style={[styles.byline, isOwn && styles.ownByline]}>
          {!isOwn && <Handle handle={message.handle} />}
          <Text variant="caption" tone="faint">
            {time}
          </Text>
        </View>
      )}
      <SwipeToReply
        enabled={canReply}
        onReply={onReply}
        style={[styles.line, isOwn && styles.ownLine, highlighted && styles.highlighted]}
      >
        {!isOwn && (
          <View style={styles.gutter}>
            {startsGroup && (
              <Avatar handle={message.handle} url={message.avatarUrl} size={AVATAR} style={styles.avatar} />
            )}
          </View>
        )}
        <Bubble {...{ rowKey, message, entry, isOwn, startsGroup, minutesLeft, details, onOptions }} />
        <View style={[styles.aside, isOwn && styles.ownAside]}>
          {!message.text && (
            <IconButton
              kind="plain"
              icon="ellipsis-horizontal"
              label={`Options for a message from ${isOwn ? 'you' : message.handle}, ${details}`}
              onPress={onOptions}
            />
          )}
          <Status minutesLeft={minutesLeft} delivery={delivery} />
        </View>
      </SwipeToReply>
      {entry?.failure && <NotSent entry={entry} />}
    </View>
  );
}

export default memo(MessageRow);

const useStyles = makeStyles(({ colors, space }) => ({
  day: { paddingTop: space.md },
  unread: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingBottom: 0 },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
  byline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    paddingTop: 10,
    paddingLeft: space.md + AVATAR + space.sm + space.xs,
    paddingRight: space.lg,
  },
  ownByline: { justifyContent: 'flex-end' },
  handle: { flexShrink: 1 },
  line: { flexDirection: 'row', paddingHorizontal: space.md, paddingVertical: 2 },
  ownLine: { flexDirection: 'row-reverse' },
  highlighted: { backgroundColor: colors.tint },
  gutter: { width: AVATAR, marginRight: space.sm },
  avatar: { position: 'absolute', top: -20 },
  aside: { minWidth: 52, alignItems: 'flex-start' },
  status: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: 6, paddingBottom: space.xs },
  ownAside: { alignItems: 'flex-end' },
}));
