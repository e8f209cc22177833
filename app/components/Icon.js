import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/useTheme';

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export default function Icon({ size = 22, tone = 'text', color, ...rest }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden size={size} color={color ?? colors[tone]} {...rest} />;
}
