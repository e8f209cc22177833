import { makeStyles } from '../../hooks/useTheme';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

/** Says that a refresh failed, above the older data that is still shown. */
export default function RetryLine({ error, onRetry, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.line, style]}>
      <Text variant="caption" tone="secondary" style={styles.words}>
        {error.code === 'offline' ? 'These scores may be out of date.' : error.message}
      </Text>
      <Button compact kind="plain" icon="refresh" title="Retry" onPress={() => onRetry()} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: space.lg, boxShadow: 'none' },
  words: { flex: 1 },
}));
