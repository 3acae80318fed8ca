const ASCII_NON_LETTER = /[ -`{-~]/;

/** Returns the upper-case first character of `sortKey`, or "#" for null, a digit or punctuation. */
export function getInitial(sortKey: string | null): string {
  const [character = '#'] = sortKey ?? '';
  return ASCII_NON_LETTER.test(character) ? '#' : character.toUpperCase();
}
