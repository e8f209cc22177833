import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton';

export default function BackButton({ icon = 'chevron-back', label = 'Back', ...rest }) {
  const navigation = useNavigation();
  return <IconButton icon={icon} label={label} onPress={() => navigation.goBack()} {...rest} />;
}
