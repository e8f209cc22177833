import { makeStyles } from '../hooks/useTheme';
import Avatar from './Avatar';
import IconButton from './IconButton';
import Row from './Row';

/** The head of a post or a review: who wrote it and when, and the button for what can be done with it. */
export default function Byline({ handle, avatarUrl, title = handle, caption, menuLabel, onMenu }) {
  const styles = useStyles();
  return (
    <Row picture={<Avatar handle={handle} url={avatarUrl} />} title={title} hint={caption}>
      <IconButton kind="plain" icon="ellipsis-horizontal" label={menuLabel} onPress={onMenu} style={styles.menu} />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({ menu: { marginHorizontal: -space.sm } }));
