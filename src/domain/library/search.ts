import { normalizeText } from './text';

const WORD_PUNCTUATION = /['./-]/g;

/**
 * Returns the text that queries are matched against. A word with punctuation is repeated without
 * it, so that "dont" finds "Don't" and "acdc" finds "AC/DC".
 */
export function createSearchText(normalizedText: string): string {
  if (!hasPunctuation(normalizedText)) return normalizedText;
  const punctuatedWords = normalizedText.split(' ').filter(hasPunctuation);
  const plainWords = punctuatedWords.map((word) => word.replace(WORD_PUNCTUATION, ''));
  return [normalizedText, ...plainWords].join(' ');
}

function hasPunctuation(text: string): boolean {
  return text.search(WORD_PUNCTUATION) !== -1;
}

/** Splits `query` into normalized words. No character has a special meaning. */
export function parseQuery(query: string): string[] {
  return normalizeText(query).match(/\S+/g) ?? [];
}

/** A word matches at any offset, because Chinese, Japanese and Thai are written without spaces. */
export function containsAllWords(searchText: string, words: readonly string[]): boolean {
  for (const word of words) {
    if (!searchText.includes(word)) return false;
  }
  return true;
}
