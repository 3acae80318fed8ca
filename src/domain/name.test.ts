import { validateName } from './name';

test.each(['', '   ', '\n\t'])('rejects the blank name %j', (name) => {
  expect(validateName(name)).toBe('empty');
});

test('accepts 60 characters inside surrounding whitespace', () => {
  expect(validateName(` ${'a'.repeat(60)} `)).toBeNull();
});

test('rejects 61 characters', () => {
  expect(validateName('a'.repeat(61))).toBe('tooLong');
});

test('counts a surrogate pair as one character', () => {
  expect(validateName('🎵'.repeat(60))).toBeNull();
});

test.each([' CAFÉ ', 'cafe\u0301'])('treats %j as a duplicate of "Café"', (name) => {
  expect(validateName(name, ['Café'])).toBe('duplicate');
});
