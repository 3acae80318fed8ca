import { i18n } from './i18n';

test.each([
  ['en', ['0 songs', '1 song', '2 songs', '1,000,000 songs']],
  ['es', ['0 canciones', '1 canción', '2 canciones', '1.000.000 de canciones']],
  ['pt-BR', ['0 músicas', '1 música', '2 músicas', '1.000.000 de músicas']],
  ['fr', ['0 titre', '1 titre', '2 titres', '1\u202f000\u202f000 de titres']],
  ['de', ['0 Songs', '1 Song', '2 Songs', '1.000.000 Songs']],
])('selects the plural forms of %s', (language, expected) => {
  const t = i18n.getFixedT(language);
  expect([0, 1, 2, 1_000_000].map((count) => t('common.songCount', { count }))).toEqual(expected);
});

test.each([
  ['en', '1:15.4'],
  ['es', '1:15,4'],
  ['pt-BR', '1:15,4'],
  ['fr', '1:15,4'],
  ['de', '1:15,4'],
])('a precise time has the decimal separator of %s', (language, expected) => {
  const t = i18n.getFixedT(language);
  expect(t('ringtone.preciseTime', { time: '1:15', tenths: 4 })).toBe(expected);
});

test.each([
  ['en', 'Dec 2026'],
  ['es', 'dic 2026'],
  ['pt-BR', 'dez. de 2026'],
  ['fr', 'déc. 2026'],
  ['de', 'Dez. 2026'],
])('formats a month in %s', (language, expected) => {
  const t = i18n.getFixedT(language);
  expect(t('library.fastScroll.month', { date: new Date(2026, 11, 15) })).toBe(expected);
});
