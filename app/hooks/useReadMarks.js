import { SECOND } from '@hereabouts/core/time';
import { markRead } from '@hereabouts/core/wire/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ApiError, call } from '../services/api';
import { createTimer } from '../services/delivery/timing';
import { clock } from '../services/surroundings';
import { amendRoom } from './useRooms';

const REPORT_EVERY = 3 * SECOND;

/** Tells the server how far a room has been read: at once, then at intervals, and a last time on leaving. */
function createReadReporter(cell) {
  const rest = createTimer(clock);
  let unreported = null;

  async function report() {
    const messageId = unreported;
    unreported = null;
    try {
      await call(markRead, { params: { id: cell }, body: { messageId } });
      amendRoom(cell, { unreadCount: 0 });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      unreported ??= messageId;
    }
  }

  function reportAndRest() {
    if (!unreported || rest.isRunning()) return;
    report();
    rest.start(REPORT_EVERY, reportAndRest);
  }

  return {
    note(messageId) {
      unreported = messageId;
      reportAndRest();
    },
    finish() {
      rest.stop();
      if (unreported) report();
    },
  };
}

/**
 * Follows what the user has read. `arrival` is where they had got to when this visit began, `{lastReadId,
 * newestAtEntry}`, once that is known. `seenId` is the newest message that they have had in front of them since.
 */
export function useReadMarks({ cell, history, lastReadId, atBottom }) {
  const focused = useIsFocused();
  const newestId = history.messages.at(-1)?.id ?? null;
  const [arrival, setArrival] = useState(null);
  const [seenId, setSeenId] = useState(null);
  if (!arrival && lastReadId !== undefined && history.source === 'server') {
    setArrival({ lastReadId, newestAtEntry: newestId });
  }
  if (atBottom && focused && newestId && newestId !== seenId) setSeenId(newestId);

  const reporter = useMemo(() => createReadReporter(cell), [cell]);
  useEffect(() => reporter.finish, [reporter]);
  useEffect(() => {
    // Reporting before the old mark has been fetched would move the unread line.
    if (arrival && seenId && seenId > (arrival.lastReadId ?? '')) reporter.note(seenId);
  }, [reporter, arrival, seenId]);

  return { arrival, seenId };
}
