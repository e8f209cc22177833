import { memo, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

// Android draws its own red pin until the picture has been decoded, and does not say when that is.
const DECODING_MS = 150;

function GoogleMarker({ id, lat, lon, layer, picture }) {
  const [shown, setShown] = useState(Platform.OS !== 'android');
  useEffect(() => {
    if (shown) return undefined;
    const timer = setTimeout(() => setShown(true), DECODING_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  // Child views clip or vanish, so a marker is an image. Android ignores `icon`, and iOS wraps `image` in a view.
  const source = { [Platform.OS === 'ios' ? 'icon' : 'image']: { uri: picture.uri } };
  return (
    <Marker
      {...source}
      identifier={id}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={picture.anchor}
      zIndex={layer}
      opacity={shown ? 1 : 0}
      tracksViewChanges={false}
    />
  );
}

export default memo(GoogleMarker);
