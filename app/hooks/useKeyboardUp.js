import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// The events that KeyboardAvoidingView follows, so that both move in one step.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardUp() {
  const [up, setUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setUp(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return up;
}
