import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

// FlashList is deaf to scrolling for 100 ms after it has made up for rows that came or went above the reader.
const REPEAT_AFTER = 120;

/**
 * Tells FlashList once more where a scroll ended, as a browser's scroll view does by itself. It draws only the rows
 * around the offset that it knows, so a jump that it did not hear would leave the screen blank.
 */
export function MessageScroller({ onScroll, ...props }) {
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function report({ nativeEvent }) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onScroll({ nativeEvent }), REPEAT_AFTER);
    onScroll({ nativeEvent });
  }

  return <ScrollView {...props} onScroll={report} />;
}
