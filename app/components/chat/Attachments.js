import { Image } from 'expo-image';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { setDraftPhoto } from '../../services/composing';
import { changeDraft } from '../../stores/chatDrafts';
import IconButton from '../IconButton';
import Text from '../Text';
import Quote from './Quote';
import SharedPlace from './SharedPlace';

function Attachment({ removeLabel, onRemove, children }) {
  const styles = useStyles();
  return (
    <View style={styles.attachment}>
      <View style={styles.content}>{children}</View>
      <IconButton kind="plain" icon="close" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

/** What will go with the text: a quote, a photo, a place. */
export default function Attachments({ cell, draft: { replyToId, photo, placeId } }) {
  const styles = useStyles();
  return (
    <>
      {replyToId && (
        <Attachment removeLabel="Cancel reply" onRemove={() => changeDraft(cell, { replyToId: null })}>
          <Quote id={replyToId} prefix="Replying to " />
        </Attachment>
      )}
      {photo && (
        <Attachment removeLabel="Remove photo" onRemove={() => setDraftPhoto(cell, null)}>
          <View style={styles.photo}>
            <Image source={photo.uri} cachePolicy="none" accessibilityLabel="Your photo" style={styles.thumbnail} />
            <Text variant="caption" tone="secondary" style={styles.content}>
              Sent without its location data
            </Text>
          </View>
        </Attachment>
      )}
      {placeId && (
        <Attachment removeLabel="Remove place" onRemove={() => changeDraft(cell, { placeId: null })}>
          <SharedPlace id={placeId} />
        </Attachment>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  content: { flex: 1 },
  photo: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 6 },
  thumbnail: { width: 52, height: 52, borderRadius: radius.sm },
}));
