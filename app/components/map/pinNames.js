import { counted, placeSummary } from '../../utils/placeWords';

export const roomSummary = ({ memberCount }) => counted(memberCount, 'member');

const NAMES = {
  place: ({ places }) => `Marker: ${placeSummary(places[0])}`,
  quiet: ({ places }) => `Marker: ${placeSummary(places[0])}`,
  cluster: ({ places }) => `Cluster of ${places.length} places, with ${places[0].name}`,
  room: ({ room }) => `Area chat, ${roomSummary(room)}`,
};

/** What a screen reader calls a pin, if it is a control. */
export const pinName = (pin) => NAMES[pin.look.kind]?.(pin);
