import { PixelRatio } from 'react-native';
import { paintPicture } from './brush';
import { loadIconTypeface } from './iconTypeface';
import { LOOKS, labelWidth } from './looks';

const MIDDLE = { x: 0.5, y: 0.5 };
const MOST_REMEMBERED = 600;

/** Remembers results by key, and starts afresh when full: whatever is still on the map is soon made again. */
function remembering(make, keyOf) {
  const results = new Map();
  return (...input) => {
    const key = keyOf(...input);
    if (!results.has(key)) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(key, make(...input));
    }
    return results.get(key);
  };
}

/** Gives `picture(look, theme)`, which is `{uri, width, height, anchor}`, and `labelWidth(text)`. */
export async function createPainter() {
  const iconTypeface = await loadIconTypeface();

  function paint(look, theme) {
    const { draw, anchor = MIDDLE, ...size } = LOOKS[look.kind](look, theme.map);
    return { ...paintPicture({ scale: PixelRatio.get(), iconTypeface, ...size }, draw), anchor };
  }

  return {
    picture: remembering(paint, (look, theme) => `${theme.name} ${JSON.stringify(look)}`),
    labelWidth: remembering(labelWidth, (text) => text),
  };
}
