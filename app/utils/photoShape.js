const TALLEST = 3 / 4;
const WIDEST = 16 / 9;
const USUAL = 4 / 3;

/**
 * The aspect ratio to frame a photo in, known before it loads: from a picked `photo`, or from the size that the server
 * puts at the end of a `url`. Panoramas and screenshots are cropped.
 */
export function photoShape({ photo, url }) {
  const [, width = photo?.width, height = photo?.height] = url?.match(/-(\d+)x(\d+)\.\w+$/) ?? [];
  return Math.min(WIDEST, Math.max(TALLEST, width / height || USUAL));
}
