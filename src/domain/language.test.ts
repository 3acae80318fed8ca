import { resolveLanguage } from './language';

test.each([
  { tags: ['de-AT'], expected: 'de' },
  { tags: ['pt-PT'], expected: 'pt-BR' },
  { tags: ['ja-JP', 'es-419', 'en-US'], expected: 'es' },
  { tags: ['ja-JP'], expected: 'en' },
])('resolves the system languages $tags to $expected', ({ tags, expected }) => {
  expect(resolveLanguage('system', tags)).toBe(expected);
});

test('an explicit language overrides the system languages', () => {
  expect(resolveLanguage('fr', ['de-DE'])).toBe('fr');
});
