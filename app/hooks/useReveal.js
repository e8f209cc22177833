import { SECOND } from '@hereabouts/core/time';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isLoadedRange } from '../services/chat/timeline';
import { useReducedMotion } from './useReducedMotion';

const HIGHLIGHT_FOR = 2 * SECOND;

/** `reveal(id)` pages back until a message is loaded, scrolls to it and highlights it for a moment. */
export function useReveal({ list, rows, history: { floor, older }, loadOlder, release }) {
  const animated = !useReducedMotion();
  const [target, setTarget] = useState(null);
  const scrolledTo = useRef(null);
  const isLoaded = target !== null && isLoadedRange(target.id, floor);

  useEffect(() => {
    if (!target || scrolledTo.current === target) return;
    if (isLoaded) {
      scrolledTo.current = target;
      const index = rows.findIndex(({ message }) => message.id >= target.id);
      const { startIndex, endIndex } = list.current?.computeVisibleIndices() ?? {};
      if (index < 0 || (index > startIndex && index < endIndex)) return;
      release();
      list.current?.scrollToIndex({ index, viewPosition: 0.25, animated });
    } else if (older === 'idle') loadOlder();
  }, [target, isLoaded, rows, older, list, loadOlder, release, animated]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    const timer = setTimeout(() => setTarget(null), HIGHLIGHT_FOR);
    return () => clearTimeout(timer);
  }, [target, isLoaded]);

  return { reveal: useCallback((id) => setTarget({ id }), []), highlightedId: isLoaded ? target.id : null };
}
