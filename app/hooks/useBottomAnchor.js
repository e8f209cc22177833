import { useCallback, useRef, useState } from 'react';

const NEAR = 48;

/**
 * Keeps a FlashList at its end while content or the keyboard changes its size, until the reader scrolls up. FlashList's
 * own autoscroll goes by distance alone, so one tall photo or a burst of messages shakes it loose.
 */
export function useBottomAnchor(list) {
  const [atBottom, setAtBottom] = useState(true);
  const anchored = useRef(true);
  const last = useRef({ offset: 0, height: 0 });

  const setAnchored = useCallback((value) => {
    anchored.current = value;
    setAtBottom(value);
  }, []);

  const follow = useCallback(() => {
    if (anchored.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  const onScroll = useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      // Rows that go, or are measured shorter than was guessed, pull the offset up with no help from the reader.
      const shrinkage = Math.max(0, last.current.height - contentSize.height);
      if (contentSize.height - contentOffset.y - layoutMeasurement.height <= NEAR) setAnchored(true);
      else if (contentOffset.y < last.current.offset - shrinkage - 1) setAnchored(false);
      last.current = { offset: contentOffset.y, height: contentSize.height };
    },
    [setAnchored],
  );

  const toBottom = useCallback(() => {
    setAnchored(true);
    follow();
  }, [setAnchored, follow]);
  const release = useCallback(() => setAnchored(false), [setAnchored]);

  return { atBottom, toBottom, release, follow, onScroll };
}
