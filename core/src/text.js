// Hermes may lack Intl.Segmenter, and one segmenter on both sides means that app and server always agree.
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { TEXT_BYTES } from './limits.js';

export const characterCount = countGraphemes;

// A UTF-16 unit takes at most three bytes of UTF-8, so most text needs no encoding to be judged.
const fitsByteCap = (text) => text.length * 3 <= TEXT_BYTES || new TextEncoder().encode(text).length <= TEXT_BYTES;

export const fitsLength = (text, most) => text.length <= most || (fitsByteCap(text) && characterCount(text) <= most);

/** PostgreSQL cannot hold NUL, and half a surrogate pair would come back as another character. */
export const isStorable = (text) => !/[\0\uD800-\uDFFF]/u.test(text);
