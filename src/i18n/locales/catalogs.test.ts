import { LANGUAGES } from '../../domain/settings';
import { i18n } from '../i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

function flattenMessages(group: object, keyPrefix = ''): [key: string, message: string][] {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

function getMessages(language: string) {
  return Object.fromEntries(flattenMessages(i18n.getResourceBundle(language, 'translation')));
}

function getBaseKeys(language: string) {
  return new Set(Object.keys(getMessages(language)).map((key) => key.replace(PLURAL_SUFFIX, '')));
}

function getPlaceholders(message: string) {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

function findMessages(language: string, pattern: RegExp) {
  return Object.entries(getMessages(language)).filter(([, message]) => pattern.test(message));
}

const englishMessages = getMessages('en');

describe.each(LANGUAGES)('the %s catalog', (language) => {
  test('has every plural category of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const messages = getMessages(language);
    const expectedKeys = Object.keys(englishMessages)
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );
    expect(expectedKeys.filter((key) => !(key in messages))).toEqual([]);
  });

  test('has no empty message', () => {
    expect(findMessages(language, /^\s*$/)).toEqual([]);
  });

  test('has no ASCII quotation mark or apostrophe', () => {
    expect(findMessages(language, /["']/)).toEqual([]);
  });

  test('has no breaking space before a percent sign or punctuation', () => {
    expect(findMessages(language, / [%:;?!»]/)).toEqual([]);
  });
});

describe.each(TRANSLATED_LANGUAGES)('the %s translation', (language) => {
  test('has exactly the English keys', () => {
    expect(getBaseKeys(language)).toEqual(getBaseKeys('en'));
  });

  test('has the English placeholders and formats', () => {
    for (const [key, message] of Object.entries(getMessages(language))) {
      const source = englishMessages[key] ?? englishMessages[key.replace(PLURAL_SUFFIX, '_other')];
      expect({ [key]: getPlaceholders(message) }).toEqual({ [key]: getPlaceholders(source) });
    }
  });
});
