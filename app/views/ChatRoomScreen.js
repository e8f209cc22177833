import { CELL_PATTERN } from '@hereabouts/core/cells';
import { useEffect } from 'react';
import Conversation from '../components/chat/Conversation';
import RoomHeader from '../components/chat/RoomHeader';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import Screen from '../components/Screen';
import { useOpenRoom } from '../hooks/useChat';
import { useLiveTrends } from '../hooks/useLiveTrends';
import { useRoomDetails } from '../hooks/useRoomDetails';
import { changeDraft } from '../stores/chatDrafts';

function Room({ cell, sharePlaceId, navigation }) {
  const room = useOpenRoom(cell);
  const { label, memberCount, lastReadId } = useRoomDetails(cell);
  useLiveTrends(cell);

  useEffect(() => {
    if (!sharePlaceId) return;
    changeDraft(cell, { placeId: sharePlaceId });
    // Otherwise a reload would attach the place again.
    navigation.setParams({ sharePlaceId: undefined });
  }, [cell, sharePlaceId, navigation]);

  return (
    <Screen>
      {room && <RoomHeader room={room} label={label} memberCount={memberCount} />}
      {room && <Conversation room={room} lastReadId={lastReadId} />}
    </Screen>
  );
}

export default function ChatRoomScreen({ route: { params }, navigation }) {
  if (CELL_PATTERN.test(params.cell)) return <Room key={params.cell} {...params} navigation={navigation} />;
  return (
    <Screen>
      <Header back title="Area chat" />
      <EmptyState emoji="🧭" title="There is no such area" message="The link that brought you here is not right." />
    </Screen>
  );
}
