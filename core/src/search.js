// Letters that people read as accented or joined, but that Unicode does not take apart.
const LETTERS = { æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ŧ: 't', ŋ: 'n', ə: 'e', ς: 'σ' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');
const APOSTROPHES = /['`´‘’‛′ʹʻʼʽʾʿ׳＇]/g;
// Accents and vowel points, invisible formatting, and the stroke that stretches an Arabic word.
const MARKS = /[\p{Mn}\p{Me}\p{Cf}\u0640]/gu;
const WORD_BREAKS = /[\s\p{Cc}\p{Pd}.,"“”„«»()]+/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** The form in which names and searches are compared. It never holds a line break or a tab. */
export const fold = (text) =>
  text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    // The way through capitals turns ẞ and ß into ss, and a dotless ı into i.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTER, (letter) => LETTERS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(WORD_BREAKS, ' ')
    .trim();

const unspaced = (text) => text.replaceAll(' ', '');

/**
 * The value of `places.search_names` for a place's names: each one folded, between line breaks, and then each one again
 * without its spaces, between tabs. Taking the spaces out during a search would double its time.
 */
export function searchNames(names) {
  const folded = [...new Set(names.map(fold))].filter(Boolean);
  return `\n${folded.join('\n')}\n\t${folded.map(unspaced).join('\t')}\t`;
}

/**
 * A place `matches` if its names hold every word of the folded text, or begin with it however it is spaced. The earlier
 * the first of `grades` that it meets, the better the match. The rule is built from the caller's own `all`, `any` and
 * `holds` (that the `searchNames` hold these texts, in this order), so that SQL and JavaScript share it.
 */
export function searchRule(text, { holds, all, any }) {
  const words = [...new Set(text.split(' '))];
  // What is found only among the unspaced names runs across two words, as "art" does in "Bar Tolo".
  const holdsAsWritten = (part) => holds(part, '\n');
  const beginsWord = (word) => any([holds(`\n${word}`), holds(` ${word}`)]);
  return {
    // Either kind of match holds the first word, and that one test turns away nearly every place.
    matches: all([holds(words[0]), any([all(words.map(holdsAsWritten)), holds(`\t${unspaced(text)}`)])]),
    grades: [holds(`\t${unspaced(text)}\t`), holds(`\n${text}`), all(words.map(beginsWord)), holdsAsWritten(text)],
  };
}
