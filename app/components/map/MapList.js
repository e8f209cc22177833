import { FlashList } from '@shopify/flash-list';
import { Modal, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { makeStyles } from '../../hooks/useTheme';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import Text from '../Text';
import PlaceCard from '../places/PlaceCard';
import RoomRow from './RoomRow';

const ROW_HEIGHT = 78;
const HEADER_HEIGHT = 84;

/** A cluster's members, or all that a map shows, as a list: the way in for screen readers, too. */
export default function MapList({ title, places, rooms = [], onPlace, onRoom, onClose }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const closing = (go) => (item) => {
    onClose();
    go(item);
  };
  const rows = [...rooms, ...places];
  const height = HEADER_HEIGHT + Math.max(2, rows.length) * ROW_HEIGHT * fontScale + bottom;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, { height }]}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <FlashList
            data={rows}
            keyExtractor={({ id }) => id}
            getItemType={(row) => (row.category ? 'place' : 'room')}
            contentContainerStyle={{ paddingBottom: bottom }}
            ListEmptyComponent={<EmptyState compact title="Nothing in view" message="Move the map, or zoom in." />}
            renderItem={({ item }) => (
              <View style={styles.row}>
                {item.category ? (
                  <PlaceCard place={item} onPress={closing(onPlace)} />
                ) : (
                  <RoomRow room={item} onPress={closing(onRoom)} />
                )}
              </View>
            )}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '80%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingLeft: space.xl },
  title: { flex: 1 },
  row: { paddingHorizontal: space.md, paddingBottom: space.sm },
}));
