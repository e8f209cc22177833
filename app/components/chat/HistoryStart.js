import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import Button from '../Button';
import Icon from '../Icon';
import LoadingState from '../LoadingState';
import Text from '../Text';

/** What lies above the oldest loaded message. It keeps one height in every state, so the list does not jump. */
function HistoryStart({ floor, older, onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.start}>
      {floor === null && (
        <>
          <Icon name="hourglass-outline" size={18} tone="faint" />
          <Text variant="caption" tone="faint" centred>
            Messages disappear 24 hours after they are sent.
          </Text>
        </>
      )}
      {floor !== null && older === 'loading' && <LoadingState compact label="Loading earlier messages" />}
      {floor !== null && older !== 'loading' && (
        <Button
          compact
          kind="plain"
          title={older === 'failed' ? 'Retry earlier messages' : 'Earlier messages'}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

export default memo(HistoryStart);

const useStyles = makeStyles(({ space }) => ({
  start: { minHeight: 76, alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingHorizontal: space.xl },
}));
