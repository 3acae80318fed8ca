import fc from 'fast-check';

import { containsAllWords, createSearchText, parseQuery } from './search';
import { normalizeText } from './text';

function isMatch(query, text) {
  return containsAllWords(createSearchText(normalizeText(text)), parseQuery(query));
}

test.each([
  ['beyonce deja', 'Déjà Vu Beyoncé'],
  ['DÉJÀ', 'deja vu'],
  ['déjà', 'De\u0301ja\u0300'],
  ['  vu   deja ', 'Déjà Vu'],
  ['strasse', 'Straße'],
  ['straße', 'STRASSE'],
  ['istanbul', 'İSTANBUL'],
  ['ışık', 'IŞIK'],
  ['royksopp lodz', 'Røyksopp Łódź'],
  ['coeur', 'Cœur'],
  ['ΚΟΣ', 'κόσμος'],
  ['κοσμοσ', 'Κόσμος'],
  ['елка', 'Ёлка'],
  ['駆け', '夜に駆ける'],
  ['東京\u3000夜', '夜の東京'],
  ['ドライブ', 'ﾄﾞﾗｲﾌﾞ'],
  ['abc', 'ＡＢＣ'],
  ['사랑', '사랑해'.normalize('NFD')],
  ['حبيبي', 'حَبِيبِي'],
  ['שלום', 'שָׁלוֹם'],
  ["don't", 'Don’t Stop'],
  ['don’t', "Don't Stop"],
  ['dont', 'Don’t Stop'],
  ['acdc', 'AC/DC'],
  ['"heroes"', '“Heroes”'],
  ['100%', '100% Pure'],
  ['a_b', 'a_b'],
  ['🎸', 'Solo 🎸'],
])('query %j matches %j', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['deja halo', 'Déjà Vu'],
  ['%', 'Pure'],
  ['a_b', 'axb'],
  ["'", 'Dont Stop'],
  ['"', 'Heroes'],
  ['.*', 'Heroes'],
  ['かき', 'かぎ'],
  ['パス', 'バス'],
  ['दल', 'दिल'],
  ['รก', 'รัก'],
  ['า', 'ทำ'],
  ['사라', '사랑'],
  ['мои', 'мой'],
])('query %j does not match %j', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

test.each(['ありがとう', 'ドライブ', '사랑해', 'दिल से', 'น้ำตา', 'தமிழ்', 'україна', 'мой'])(
  'normalizeText leaves %j unchanged',
  (text) => {
    expect(normalizeText(text)).toBe(text);
  },
);

test('any words of a text match it in any order', () => {
  const wordsArbitrary = fc
    .array(fc.string({ unit: 'grapheme' }))
    .chain((words) => fc.tuple(fc.constant(words), fc.shuffledSubarray(words)));
  fc.assert(
    fc.property(wordsArbitrary, ([words, queryWords]) => {
      expect(isMatch(queryWords.join(' '), words.join(' '))).toBe(true);
    }),
  );
});

test('letter case and Unicode form do not affect normalizeText', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aziéñçßıİøłæðςσάΐёйїがド한 ') });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(normalizeText(text.toUpperCase().normalize('NFD'))).toBe(normalizeText(text));
    }),
  );
});
