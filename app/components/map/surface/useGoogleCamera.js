import { useEffect, useRef, useState } from 'react';
import { ZOOM } from '../scene/camera';

// Google's world is 256 points wide at zoom 0 and ours is 512.
const ZOOM_SHIFT = 1;
const FLIGHT_MS = 600;

const toGoogle = ({ lat, lon, zoom }) => ({
  center: { latitude: lat, longitude: lon },
  zoom: zoom + ZOOM_SHIFT,
  heading: 0,
  pitch: 0,
});

export const fromGoogle = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

/**
 * Gives `[cameraProps, builds]`: the props that steer a Google map, and how many times it has been built. Android
 * builds it again whenever its screen comes back into view.
 */
export function useGoogleCamera({ target, padding, animated, onRest }) {
  const map = useRef(null);
  const [start] = useState(target);
  const [builds, setBuilds] = useState(0);

  // Where the camera belongs: at the latest target, or wherever it has come to rest since.
  const wanted = useRef({ target, camera: target });
  useEffect(() => {
    wanted.current = { target, camera: target };
  }, [target]);

  // A map is built without regard to its padding, and on Android a change of padding cuts a flight short.
  const placed = useRef(0);
  useEffect(() => {
    if (builds === 0) return;
    const camera = toGoogle(wanted.current.camera);
    if (animated && placed.current === builds) map.current.animateCamera(camera, { duration: FLIGHT_MS });
    else map.current.setCamera(camera);
    placed.current = builds;
  }, [builds, target, padding, animated]);

  async function reportRest() {
    // Before it is ready, and once it has been removed, the map refuses to say where it is.
    if (builds === 0) return;
    const reached = await map.current?.getCamera().catch(() => null);
    if (!reached || wanted.current.target !== target) return;
    wanted.current.camera = { ...fromGoogle(reached.center), zoom: reached.zoom - ZOOM_SHIFT };
    onRest(wanted.current.camera);
  }

  const cameraProps = {
    ref: map,
    initialCamera: toGoogle(start),
    mapPadding: padding,
    minZoomLevel: ZOOM.least + ZOOM_SHIFT,
    maxZoomLevel: ZOOM.full + ZOOM_SHIFT,
    onMapReady: () => setBuilds((count) => count + 1),
    onRegionChangeComplete: reportRest,
  };
  return [cameraProps, builds];
}
