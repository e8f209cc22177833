import Ionicons from '@expo/vector-icons/Ionicons';
import { Skia, loadData } from '@shopify/react-native-skia';

/** The icon font of the app's buttons, for Skia to draw markers with. */
export const loadIconTypeface = () =>
  loadData(Ionicons.font.ionicons, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
