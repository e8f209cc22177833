import { createContext } from 'react';

/** What every row and the composer of one room share: `{room, reply, edit, reveal, viewPhoto}`. It never changes. */
export const RoomContext = createContext(null);
