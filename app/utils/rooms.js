import { canReachRoom, cellOffset, neighbours } from '@hereabouts/core/cells';

const COMPASS = [
  ['North-west', 'North', 'North-east'],
  ['West', 'This area', 'East'],
  ['South-west', 'South', 'South-east'],
];

/** Where a neighbouring cell lies, in words. */
export function compassPoint(from, to) {
  const { north, east } = cellOffset(from, to);
  return COMPASS[1 - north][1 + east];
}

/** The nine rooms as far as they can be known with no server: from an earlier list, or else by their direction. */
export const roomsFromMemory = (cell, earlier) =>
  [cell, ...neighbours(cell)].map(
    (id) =>
      earlier.find((room) => room.id === id) ?? {
        id,
        label: compassPoint(cell, id),
        memberCount: null,
        lastMessageAt: null,
        messagesLastHour: 0,
        unreadCount: 0,
      },
  );

export const latestFirst = (rooms) => [...rooms].sort((a, b) => b.lastMessageAt - a.lastMessageAt);

/** The room with the most talk in the last hour, or failing that the latest. Undefined if all are empty. */
export const liveliest = (rooms) =>
  latestFirst(rooms.filter(({ lastMessageAt }) => lastMessageAt !== null)).sort(
    (a, b) => b.messagesLastHour - a.messagesLastHour,
  )[0];

/** Why the user cannot send to a room: `suspended`, `location` or `distance`. Null if they can. */
export function sendObstacle(cell, ownCell, suspended) {
  if (suspended) return 'suspended';
  if (!ownCell) return 'location';
  return canReachRoom(ownCell, cell) ? null : 'distance';
}
