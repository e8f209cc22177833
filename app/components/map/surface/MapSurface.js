import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Overlay, PROVIDER_GOOGLE } from 'react-native-maps';
import { ZOOM } from '../scene/camera';
import GooglePulse from './GooglePulse';
import { googleStyle } from './googleStyle';

// Google's world is 256 points wide at zoom 0 and ours is 512.
const ZOOM_SHIFT = 1;
const FLIGHT_MS = 600;

const toGoogle = ({ lat, lon, zoom }) => ({
  center: { latitude: lat, longitude: lon },
  zoom: zoom + ZOOM_SHIFT,
  heading: 0,
  pitch: 0,
});
const fromGoogle = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
const corner = ({ lat, lon }) => [lat, lon];

const PictureMarker = memo(function PictureMarker({ id, lat, lon, layer, picture }) {
  // Child views clip or vanish, so a marker is an image. Android ignores `icon`, and iOS wraps `image` in a view.
  const source = { [Platform.OS === 'ios' ? 'icon' : 'image']: { uri: picture.uri } };
  return (
    <Marker
      {...source}
      identifier={id}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={picture.anchor}
      zIndex={layer}
      tracksViewChanges={false}
    />
  );
});

const byKey = (a, b) => (a.key < b.key ? -1 : 1);

/**
 * Draws a scene on Google's map. The camera goes to `target` whenever that is a new object, and `onRest(camera)` says
 * where it stopped. `onPinPress` gets a pin's key, and `onTap` a position on the bare map.
 */
export default function MapSurface(props) {
  const { target, padding, theme, pins, rings, pulses, interactive, animated, onRest, onPinPress, onTap } = props;
  const map = useRef(null);
  const [start] = useState(target);
  const [ready, setReady] = useState(false);
  const style = useMemo(() => googleStyle(theme.map), [theme]);

  const reached = useRef(start);
  useEffect(() => {
    if (!ready || reached.current === target) return;
    reached.current = target;
    if (animated) map.current.animateCamera(toGoogle(target), { duration: FLIGHT_MS });
    else map.current.setCamera(toGoogle(target));
  }, [ready, target, animated]);

  async function reportCamera() {
    const camera = await map.current?.getCamera();
    if (camera) onRest({ ...fromGoogle(camera.center), zoom: camera.zoom - ZOOM_SHIFT });
  }

  function reportTap({ nativeEvent }) {
    // A press on a marker bubbles up to the map too.
    if (nativeEvent.action !== 'marker-press') onTap(fromGoogle(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={style}
      userInterfaceStyle={theme.name}
      initialCamera={toGoogle(start)}
      mapPadding={padding}
      minZoomLevel={ZOOM.least + ZOOM_SHIFT}
      maxZoomLevel={ZOOM.full + ZOOM_SHIFT}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={reportCamera}
      onMarkerPress={({ nativeEvent }) => onPinPress(nativeEvent.id)}
      onPress={reportTap}
    >
      {/* Children keep one order, since moving a child makes the native map remove and add it. */}
      {[...rings].sort(byKey).map(({ key, picture, northEast, southWest }) => (
        <Overlay key={key} image={{ uri: picture.uri }} bounds={[corner(northEast), corner(southWest)]} />
      ))}
      {[...pins].sort(byKey).map(({ key, lat, lon, layer, picture }) => (
        <PictureMarker key={key} id={key} lat={lat} lon={lon} layer={layer} picture={picture} />
      ))}
      {pulses.map((pulse) => (
        <GooglePulse key={pulse.key} pulse={pulse} colour={theme.map.busy[0]} />
      ))}
    </MapView>
  );
}
