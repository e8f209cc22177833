import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MOST_PIXELS, tooManyPixels } from './refusals.js';

const LONGEST_EDGE = 2048;

// The cache would hold deleted photos in memory, and their files open.
sharp.cache(false);

function checkSize({ width, height }) {
  if (width * height > MOST_PIXELS) throw tooManyPixels();
}

/** Only pixels are carried over: sharp writes no metadata unless it is asked to. */
async function encode(image, transparent) {
  image.autoOrient().resize(LONGEST_EDGE, LONGEST_EDGE, { fit: 'inside', withoutEnlargement: true });
  const extension = transparent ? 'webp' : 'jpg';
  const { data: bytes, info } = await image.toFormat(extension, { quality: 85 }).toBuffer({ resolveWithObject: true });
  return { extension, bytes, size: `${info.width}x${info.height}` };
}

export async function cleanPhoto(file) {
  // Some cameras write JPEGs that draw a warning and are whole all the same.
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const header = await image.metadata();
  checkSize(header);
  return encode(image, header.hasAlpha);
}

/** sharp's own build cannot decode HEIC. The decoder turns the picture upright. */
export async function cleanHeic(file) {
  const { default: decoder } = await import('heic-decode');
  const [picture] = await decoder.all({ buffer: await readFile(file) });
  checkSize(picture);
  const { data, width, height } = await picture.decode();
  return encode(sharp(data, { raw: { width, height, channels: 4 } }), false);
}
