const NON_ASCII = /[^ -~]/;
const APOSTROPHES = /[‘’‚‛ʼ´′]/g;
const QUOTATION_MARKS = /[“”„‟″«»]/g;
const DASHES = /[‐‑‒–—―−]/g;

// Latin, Greek and Cyrillic accents, and the optional vowel points of Hebrew and Arabic. Marks of
// other scripts are part of the spelling, as are those of й, ў and ї, which the group preserves.
const ACCENTS =
  /([иу]\u0306|і\u0308)|[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  // NFKD splits the Thai and Lao vowel AM, and NFC does not compose it again.
  '\u0e4d\u0e32': '\u0e33',
  '\u0ecd\u0eb2': '\u0eb3',
};
const REPLACED_LETTERS = new RegExp(Object.keys(LETTER_REPLACEMENTS).join('|'), 'g');

/** Removes differences of letter case, accents, character width and typographic punctuation. */
export function normalizeText(text: string): string {
  // On Hermes each normalize() call crosses JNI, and most tags are ASCII.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, "'")
    .replace(QUOTATION_MARKS, '"')
    .replace(DASHES, '-')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '$1')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}
