import { useEffect, useMemo, useRef, useState } from 'react';

const HOLD_AFTER_MS = 1200;

/**
 * Stops a live list from reordering under a finger. While it is touched or pointed at, and for a moment after,
 * its rows keep their positions and only their contents change. Spread `handlers` on the list.
 */
export function useSteadyOrder(items) {
  const [held, setHeld] = useState(null);
  const touching = useRef(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function hold() {
    setHeld((before) => before ?? items);
    clearTimeout(timer.current);
    if (!touching.current) timer.current = setTimeout(() => setHeld(null), HOLD_AFTER_MS);
  }

  function touch(isDown) {
    touching.current = isDown;
    hold();
  }

  const shown = useMemo(() => {
    if (!held?.length) return items;
    return held.map((old) => items.find(({ id }) => id === old.id) ?? old);
  }, [held, items]);

  const handlers = {
    onTouchStart: () => touch(true),
    onTouchEnd: () => touch(false),
    onTouchCancel: () => touch(false),
    onPointerMove: hold,
  };
  return [shown, handlers];
}
