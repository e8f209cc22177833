import { SECOND } from '@hereabouts/core/time';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import LeftBehind from '../components/chat/LeftBehind';
import RoomRow from '../components/chat/RoomRow';
import ErrorState from '../components/ErrorState';
import Header from '../components/Header';
import LoadingState from '../components/LoadingState';
import LocationPrompt from '../components/LocationPrompt';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import SectionLabel from '../components/SectionLabel';
import { useLiveRooms, useRooms } from '../hooks/useRooms';
import { makeStyles } from '../hooks/useTheme';
import { usePosition, viewCell } from '../stores/position';
import { latestFirst, liveliest } from '../utils/rooms';

function Rooms({ rooms, navigation }) {
  const styles = useStyles();
  const located = usePosition(({ cell }) => cell !== null);
  const [own, ...around] = rooms;
  const livelier = own.lastMessageAt === null && liveliest(around);
  return (
    <>
      <LeftBehind rooms={rooms} />
      <View style={styles.section}>
        <SectionLabel onSky>{located ? 'Your area' : 'Roughly your area'}</SectionLabel>
        <Card style={styles.card}>
          <RoomRow room={own} centre={own.id} />
          {livelier && (
            <Button
              compact
              kind="secondary"
              icon="flame"
              title={`People are talking in ${livelier.label}`}
              onPress={() => navigation.navigate('ChatRoom', { cell: livelier.id })}
              style={styles.pointer}
            />
          )}
        </Card>
      </View>
      <View style={styles.section}>
        <SectionLabel onSky>Next door</SectionLabel>
        <Card style={styles.card}>
          {latestFirst(around).map((room, index) => (
            <View key={room.id}>
              {index > 0 && <View style={styles.rule} />}
              <RoomRow room={room} centre={own.id} />
            </View>
          ))}
        </Card>
      </View>
    </>
  );
}

export default function ChatsScreen({ navigation }) {
  const cell = usePosition(viewCell);
  const { rooms, error, refetch } = useRooms(cell);
  useLiveRooms(useIsFocused() ? cell : null, 3 * SECOND);
  useFocusEffect(useCallback(() => void (cell && refetch({ cancelRefetch: false })), [cell, refetch]));

  return (
    <Screen sky>
      <Header title="Chats" subtitle="Every message disappears after 24 hours" />
      <ScrollBody>
        <LocationPrompt reason="You can read these chats. To find your own and join in, turn on location." />
        {error && error.code !== 'offline' && <ErrorState compact onSky error={error} onRetry={refetch} />}
        {rooms ? <Rooms rooms={rooms} navigation={navigation} /> : cell && <LoadingState label="Loading chats" />}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  section: { gap: space.sm },
  card: { padding: 0 },
  pointer: { marginHorizontal: space.lg, marginBottom: space.lg },
  rule: { height: 1, marginLeft: 68, backgroundColor: colors.border },
}));
