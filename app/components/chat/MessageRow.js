import { memo } from 'react';
import { View } from 'react-native';
import { useClockValue } from '../../hooks/useClockValue';
import { makeStyles } from '../../hooks/useTheme';
import { dayName, lastMinutes, timeOfDay } from '../../utils/chatWords';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Text from '../Text';
import Bubble from './Bubble';
import NotSent from './NotSent';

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

function MessageRow({ rowKey, message, entry, isOwn, startsDay, startsUnread, startsGroup, highlighted }) {
  const styles = useStyles();
  const minutesLeft = useClockValue((now) => (entry ? null : lastMinutes(message.expiresAt, now)));
  const delivery = isOwn && (entry ? (entry.failure ? 'not sent' : 'sending') : 'sent');
  const time = timeOfDay(message.createdAt);
  const details = [time, delivery, minutesLeft && `${minutesLeft} min left`].filter(Boolean).join(', ');

  return (
    <View>
      {startsDay && <DayLabel time={message.createdAt} />}
      {startsUnread && <UnreadLine />}
      {startsGroup && (
        // Each bubble's own label says who and when.
        <View aria-hidden style={[styles.byline, isOwn && styles.ownByline]}>
          {!isOwn && (
            <Text variant="label" numberOfLines={1} style={styles.handle}>
              {message.handle}
            </Text>
          )}
          <Text variant="caption" tone="faint">
            {time}
          </Text>
        </View>
      )}
      <View style={[styles.line, isOwn && styles.ownLine, highlighted && styles.highlighted]}>
        {!isOwn && (
          <View style={styles.gutter}>
            {startsGroup && (
              <Avatar handle={message.handle} url={message.avatarUrl} size={AVATAR} style={styles.avatar} />
            )}
          </View>
        )}
        <Bubble {...{ rowKey, message, entry, isOwn, startsGroup, minutesLeft, details }} />
        <View aria-hidden style={[styles.aside, isOwn && styles.ownAside]}>
          {minutesLeft ? (
            <Text variant="caption" tone="faint" maxFontSizeMultiplier={1.2}>{`${minutesLeft} min`}</Text>
          ) : (
            delivery && <Icon size={16} {...DELIVERY[delivery]} />
          )}
        </View>
      </View>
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
  aside: { minWidth: 52, justifyContent: 'flex-end', paddingHorizontal: 6, paddingBottom: space.xs },
  ownAside: { alignItems: 'flex-end' },
}));
