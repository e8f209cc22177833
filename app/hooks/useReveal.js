import { SECOND } from '@hereabouts/core/time';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isLoadedRange } from '../services/chat/timeline';
import { useReducedMotion } from './useReducedMotion';

const HIGHLIGHT_FOR = 2 * SECOND;

/** `reveal(id)` pages back until a message is loaded, scrolls to it and highlights it for a moment. */
export function useReveal({ list, rows, room, history: { floor, older }, release }) {
  const { store, loadOlder } = room.history;
  const animated = !useReducedMotion();
  const [target, setTarget] = useState(null);
  const scrolledTo = useRef(null);
  const isLoaded = target !== null && isLoadedRange(target.id, floor);
  // Given up, so that a page that loads minutes later does not carry the reader off.
  if (target && !isLoaded && older === 'failed') setTarget(null);

  useEffect(() => {
    if (!target || scrolledTo.current === target) return;
    if (isLoaded) {
      scrolledTo.current = target;
      const index = rows.findIndex(({ message }) => message.id >= target.id);
      const { startIndex, endIndex } = list.current?.computeVisibleIndices() ?? {};
      if (index < 0 || (index > startIndex && index < endIndex)) return;
      if (index < startIndex) release();
      list.current?.scrollToIndex({ index, viewPosition: 0.25, animated });
    } else if (older === 'idle') loadOlder();
  }, [target, isLoaded, rows, older, list, loadOlder, release, animated]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    const timer = setTimeout(() => setTarget(null), HIGHLIGHT_FOR);
    return () => clearTimeout(timer);
  }, [target, isLoaded]);

  const reveal = useCallback(
    (id) => {
      if (!isLoadedRange(id, store.getState().floor)) loadOlder();
      setTarget({ id });
    },
    [store, loadOlder],
  );

  return { reveal, highlightedId: isLoaded ? target.id : null };
}
