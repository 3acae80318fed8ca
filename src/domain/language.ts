import { type Language, LANGUAGES, type LanguageSetting } from './settings';

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** Resolves 'system' to the first of `systemLanguageTags` that has a translation, or to English. */
export function resolveLanguage(
  setting: LanguageSetting,
  systemLanguageTags: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  const matches = systemLanguageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getLanguageCode(language) === getLanguageCode(tag)),
  );
  return matches[0] ?? 'en';
}
