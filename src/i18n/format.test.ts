import {
  formatArtist,
  formatDecimal,
  formatPercent,
  formatPresetName,
  formatSignedDecimal,
  joinDetails,
} from './format';
import { i18n } from './i18n';
import { BUILT_IN_PRESETS } from '../domain/sound/presets';

const classicalPreset = BUILT_IN_PRESETS.find(({ id }) => id === 'classical')!;

beforeEach(() => i18n.changeLanguage('de'));

test.each([
  ['en', '150%'],
  ['es', '150\u00a0%'],
  ['pt-BR', '150%'],
  ['fr', '150\u00a0%'],
  ['de', '150\u00a0%'],
])('formatPercent spaces the percent sign as in %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatPercent(150)).toBe(expected);
});

test.each([
  ['en', '2.5'],
  ['es', '2,5'],
  ['pt-BR', '2,5'],
  ['fr', '2,5'],
  ['de', '2,5'],
])('formatDecimal uses the decimal separator of %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatDecimal(2.5)).toBe(expected);
});

test('formatDecimal returns exactly one fraction digit', () => {
  expect([30, 3.52].map(formatDecimal)).toEqual(['30,0', '3,5']);
});

test.each([
  [4, '+4,0'],
  [0, '0,0'],
  [-0, '0,0'],
  [-2.5, '−2,5'],
])('formatSignedDecimal formats %p as %s', (value, expected) => {
  expect(formatSignedDecimal(value)).toBe(expected);
});

describe('formatPresetName', () => {
  test('translates a built-in preset', () => {
    expect(formatPresetName(classicalPreset)).toBe('Klassik');
  });

  test('prefers the language argument to the current language', () => {
    expect(formatPresetName(classicalPreset, 'fr')).toBe('Classique');
  });

  test('returns the custom label for null', () => {
    expect(formatPresetName(null)).toBe('Manuell');
  });

  test('returns the name of a user preset unchanged', () => {
    const userPreset = { ...classicalPreset, id: 'user-1', builtIn: false, name: 'common.save' };
    expect(formatPresetName(userPreset)).toBe('common.save');
  });
});

test.each([
  ['Mira Vale', 'Mira Vale'],
  [null, 'Unbekannter Interpret'],
])('formatArtist formats %p as %s', (artist, expected) => {
  expect(formatArtist({ artist })).toBe(expected);
});

test('joinDetails omits null parts', () => {
  expect(joinDetails('Mira Vale', null, '3:42')).toBe('Mira Vale · 3:42');
});
