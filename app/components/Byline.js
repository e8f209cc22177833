import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import Avatar from './Avatar';
import IconButton from './IconButton';
import Text from './Text';

/** The head of a post or a review: who wrote it and when, and the button for what can be done with it. */
export default function Byline({ handle, avatarUrl, title = handle, caption, menuLabel, onMenu, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Avatar handle={handle} url={avatarUrl} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone="faint">
          {caption}
        </Text>
      </View>
      {children}
      <IconButton kind="plain" icon="ellipsis-horizontal" label={menuLabel} onPress={onMenu} style={styles.menu} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  title: { textAlign: 'left' },
  menu: { marginHorizontal: -space.sm },
}));
