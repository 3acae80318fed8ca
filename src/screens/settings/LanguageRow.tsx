import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from './PickerRow';
import { type Language, LANGUAGES } from '../../domain/settings';
import { useSettingsStore } from '../../hooks/useStores';

/** Each language is listed under its own name, so it can be found from any other language. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
};

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore((state) => state.language);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <PickerRow
      icon="language-outline"
      title={t('settings.language.title')}
      values={['system', ...LANGUAGES]}
      selectedValue={selectedLanguage}
      getLabel={(language) =>
        language === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[language]
      }
      onSelect={(language) => updateSettings({ language })}
    />
  );
}
