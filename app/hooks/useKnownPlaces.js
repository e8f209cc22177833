import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePlaces } from '../stores/places';

/** The store's `known` places. A hidden screen keeps those that it last showed, and so does no work as they change. */
export function useKnownPlaces() {
  const focused = useIsFocused();
  const current = usePlaces((state) => (focused ? state.known : null));
  const [held, setHeld] = useState(() => usePlaces.getState().known);
  if (current && current !== held) setHeld(current);
  return current ?? held;
}
