import { hasExpired } from '@hereabouts/core/expiry';
import { SECOND } from '@hereabouts/core/time';
import { useEffect, useMemo, useReducer } from 'react';
import { now } from '../services/serverClock';
import { usePages } from './usePages';

const TICK = 10 * SECOND;

/** One of the lists in services/posts/lists.js, less what has expired, with the `time` to age its posts by. */
export function usePosts(list) {
  const { query, items } = usePages(list);
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK);
    return () => clearInterval(timer);
  }, []);

  // Rounded up, so that a post goes a moment early and never late.
  const time = Math.ceil(now() / TICK) * TICK;
  const posts = useMemo(() => items.filter((post) => !hasExpired(post, time)), [items, time]);
  return { query, posts, time };
}
