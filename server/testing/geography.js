import { EARTH_RADIUS_M, radians } from '@hereabouts/core/distance';

const degrees = (angle) => angle / radians(1);

/** Where one gets to by going `metres` along a great circle, setting out on a compass bearing. Right at any latitude. */
export function travel({ lat, lon }, metres, bearing = 0) {
  const [phi, angle, heading] = [radians(lat), metres / EARTH_RADIUS_M, radians(bearing)];
  const up = Math.sin(phi) * Math.cos(angle) + Math.cos(phi) * Math.sin(angle) * Math.cos(heading);
  const out = Math.cos(phi) * Math.cos(angle) - Math.sin(phi) * Math.sin(angle) * Math.cos(heading);
  const east = Math.sin(angle) * Math.sin(heading);
  return {
    lat: degrees(Math.atan2(up, Math.hypot(out, east))),
    lon: ((lon + degrees(Math.atan2(east, out)) + 540) % 360) - 180,
  };
}
