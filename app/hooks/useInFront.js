import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Reads a store as its own hook would, but a screen that is hidden is not redrawn for its changes. */
export function useInFront(store, select) {
  const focused = useIsFocused();
  const subscribe = useCallback((onChange) => (focused ? store.subscribe(onChange) : () => {}), [store, focused]);
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
