import { canReachRoom } from '@hereabouts/core/cells';
import { useStore } from 'zustand';
import { usePosition } from '../../stores/position';
import { members } from '../../utils/chatWords';
import { compassPoint } from '../../utils/rooms';
import Header from '../Header';
import AreaGrid from './AreaGrid';

export default function RoomHeader({ room: { cell, status }, label, memberCount }) {
  const { connection } = useStore(status);
  const ownCell = usePosition((position) => position.cell);
  const isNear = ownCell !== null && canReachRoom(ownCell, cell);
  const whereabouts = isNear && (ownCell === cell ? 'Your area' : `${compassPoint(ownCell, cell)} of you`);
  // The count may have been fetched just before the user's own joining was.
  const subtitle = {
    connecting: 'Connecting…',
    down: 'Reconnecting…',
    live: [memberCount !== null && members(Math.max(isNear ? 1 : 0, memberCount)), whereabouts]
      .filter(Boolean)
      .join(' · '),
  }[connection];

  return (
    <Header
      back
      title={label}
      subtitle={subtitle}
      right={isNear && <AreaGrid centre={ownCell} cell={cell} size={34} />}
    />
  );
}
