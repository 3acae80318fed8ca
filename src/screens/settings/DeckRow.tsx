import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from './PickerRow';
import { DeckPreview } from '../../components/deck/DeckPreview';
import { DECK_STYLES } from '../../domain/settings';
import { useSettingsStore } from '../../hooks/useStores';

export function DeckRow(): ReactNode {
  const { t } = useTranslation();
  const selectedStyle = useSettingsStore((state) => state.deckStyle);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <PickerRow
      icon="disc-outline"
      title={t('settings.defaultDeck')}
      values={DECK_STYLES}
      selectedValue={selectedStyle}
      getLabel={(deckStyle) => t(`common.decks.${deckStyle}`)}
      renderPreview={(deckStyle) => <DeckPreview deckStyle={deckStyle} size={80} />}
      onSelect={(deckStyle) => updateSettings({ deckStyle })}
    />
  );
}
