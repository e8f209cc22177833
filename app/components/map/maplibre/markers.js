import { Marker } from 'maplibre-gl';
import { PULSE_MS, PULSE_SPREAD } from '../surface/pulse';

const LEAST_TARGET = 44;

function element(tag, style) {
  const node = document.createElement(tag);
  Object.assign(node.style, style);
  return node;
}

const px = (length) => `${length}px`;

/** A pin with a `name` is a button. The others let taps through, to be matched against the scene. */
export function createPin(map, first, { onPress, isAnimated }) {
  const holder = first.name
    ? element('button', { padding: 0, border: 0, borderRadius: '50%', background: 'none', cursor: 'pointer' })
    : element('div', { pointerEvents: 'none' });
  const image = element('img', { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' });
  image.alt = '';
  holder.append(image);
  holder.dataset.pin = first.look.kind;
  holder.addEventListener('click', (event) => {
    event.stopPropagation();
    onPress(first.key);
  });
  const marker = new Marker({ element: holder }).setLngLat([first.lon, first.lat]).addTo(map);
  // A keyboard reaches the same places through the map's list, without a stop at each of a hundred markers.
  if (first.name) holder.tabIndex = -1;
  else holder.setAttribute('aria-hidden', 'true');
  if (isAnimated()) image.animate({ opacity: [0, 1] }, 180);

  let shown;
  return {
    update({ lat, lon, layer, name, picture, shape, look }) {
      marker.setLngLat([lon, lat]);
      holder.style.zIndex = layer;
      holder.dataset.pin = look.kind;
      if (name) holder.setAttribute('aria-label', name);
      if (picture === shown) return;
      const [width, height] = [shape.width, shape.height].map((side) => px(name ? Math.max(LEAST_TARGET, side) : 0));
      Object.assign(holder.style, { width, height });
      Object.assign(image.style, {
        width: px(picture.width),
        height: px(picture.height),
        translate: `${-100 * picture.anchor.x}% ${-100 * picture.anchor.y}%`,
      });
      image.src = picture.uri;
      if (isAnimated() && name && shown && shown.width !== picture.width) {
        image.animate({ scale: [shown.width / picture.width, 1.12, 1] }, { duration: 420, easing: 'ease-out' });
      }
      shown = picture;
    },
    remove: () => marker.remove(),
  };
}

export function createPulse(map, { lat, lon, size }, colour) {
  const holder = element('div', { pointerEvents: 'none' });
  const wave = element('div', {
    width: px(size),
    height: px(size),
    borderRadius: '50%',
    background: colour,
    opacity: 0,
  });
  holder.append(wave);
  holder.dataset.pin = 'pulse';
  const marker = new Marker({ element: holder }).setLngLat([lon, lat]).addTo(map);
  holder.setAttribute('aria-hidden', 'true');
  wave.animate({ scale: [1, PULSE_SPREAD], opacity: [0.6, 0] }, { duration: PULSE_MS, easing: 'ease-out' });
  return { remove: () => marker.remove() };
}
