import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { now } from '../services/serverClock';

/** The server's time, read again every `interval` while the screen is in front. */
export function useNow(interval) {
  const [time, setTime] = useState(now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setTime(now());
      const timer = setInterval(tick, interval);
      tick();
      return () => clearInterval(timer);
    }, [interval]),
  );
  return time;
}
