import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Text from './Text';

/** Says what is wrong, aloud too: a phone's screen reader does not announce an alert by itself. It may be given nothing. */
export default function Problem({ children: message, ...text }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" tone="danger" {...text}>
      {message}
    </Text>
  );
}
