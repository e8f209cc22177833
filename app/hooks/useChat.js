import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { chatClient } from '../services/chatClient';
import { usePosition } from '../stores/position';
import { useSession } from '../stores/session';
import { sendObstacle } from '../utils/rooms';

/** Keeps a room open for as long as the component is mounted. Null for the first render. */
export function useOpenRoom(cell) {
  const [room, setRoom] = useState(null);
  useEffect(() => {
    const visit = chatClient().enter(cell);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- opening a socket cannot be done while rendering
    setRoom(visit.room);
    return visit.leave;
  }, [cell]);
  return room;
}

/** The outbox entries that `matches` picks. */
export function useUnsent(matches) {
  const [{ outbox }] = useState(chatClient);
  return useStore(
    outbox.store,
    useShallow(({ entries }) => entries.filter(matches)),
  );
}

export function useSendObstacle(cell) {
  const suspended = useSession((session) => session.suspended);
  return usePosition((position) => sendObstacle(cell, position.cell, suspended));
}
