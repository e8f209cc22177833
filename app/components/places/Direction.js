import { StyleSheet, View } from 'react-native';
import { DIRECTIONS } from '../../utils/placeWords';
import Icon from '../Icon';
import Text from '../Text';

/** Whether a place's score is rising, steady or fading. */
export default function Direction({ direction }) {
  const { title, icon, tone } = DIRECTIONS[direction];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
