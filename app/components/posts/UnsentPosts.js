import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { discardUnsent, postOutbox, redraft, retryPost } from '../../services/posts/publishing';
import { useNetwork } from '../../stores/network';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

// After these the server may have the post already, so only Retry, which keeps its id, is sure not to double it.
const OUTCOME_UNKNOWN = ['timed_out', 'moved', 'bad_reply'];

function standing({ failure, progress, payload }, offline) {
  if (failure) return { title: 'Not posted', note: failure.message, icon: 'alert-circle', tone: 'danger' };
  if (offline || payload.stalled) {
    const note = offline
      ? 'It goes out by itself if the connection is back within 5 minutes.'
      : 'It cannot go just now, and will be tried again for 5 minutes.';
    return { title: 'Waiting to post', note, icon: 'cloud-offline', tone: 'secondary' };
  }
  const uploading = progress !== null && !payload.mediaUrl;
  return { title: uploading ? `Uploading… ${Math.round(progress * 100)}%` : 'Posting…', tone: 'accentText' };
}

function UnsentPost({ entry }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const offline = useNetwork((network) => network.offline);
  const { title, note, icon, tone } = standing(entry, offline);
  const { text, media } = entry.payload;
  const editable = entry.failure && !OUTCOME_UNKNOWN.includes(entry.failure.code);
  const edit = async () => (await redraft(entry)) && navigation.navigate('Compose');

  return (
    <Card style={[styles.card, entry.failure && styles.failed]}>
      <View role="status" style={styles.standing}>
        {icon ? <Icon name={icon} tone={tone} /> : <ActivityIndicator aria-hidden color={colors[tone]} />}
        <View style={styles.words}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {note ? <Text tone="secondary">{note}</Text> : null}
        </View>
      </View>
      <Text variant="reading" numberOfLines={3}>
        {text.trim() || `Your ${media.kind}`}
      </Text>
      {note ? (
        <View style={styles.actions}>
          {entry.failure?.code !== 'file_gone' && (
            <Button compact title="Retry" icon="refresh" onPress={() => retryPost(entry)} />
          )}
          {editable && <Button compact kind="secondary" title="Edit" onPress={edit} />}
          <Button compact kind="plain" title="Discard" onPress={() => discardUnsent(entry)} />
        </View>
      ) : null}
    </Card>
  );
}

/** The user's posts that have not reached the server yet, for the top of the feed. */
export default function UnsentPosts() {
  const entries = postOutbox.useEntries((outbox) => outbox.entries);
  return entries.map((entry) => <UnsentPost key={entry.id} entry={entry} />);
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: space.md, marginBottom: space.md },
  failed: { borderColor: colors.danger },
  standing: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
