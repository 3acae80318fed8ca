import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetOption } from '../../components/sheet/SheetOption';
import { TRACK_SORTS, type TrackSort } from '../../domain/track';
import { useSettingsStore } from '../../hooks/useStores';

const SORT_ICONS: Record<TrackSort, IconName> = {
  title: 'text-outline',
  artist: 'person-outline',
  addedAt: 'calendar-outline',
  duration: 'time-outline',
};

export function SortButton(): ReactNode {
  const { t } = useTranslation();
  const selectedSort = useSettingsStore((state) => state.trackSort);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSort(trackSort: TrackSort): void {
    setIsSheetOpen(false);
    updateSettings({ trackSort });
  }

  return (
    <>
      <IconButton
        icon="swap-vertical-outline"
        variant="round"
        label={t('library.sort.button', { sort: t(`library.sort.${selectedSort}.label`) })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('library.sort.heading')}
        onClose={() => setIsSheetOpen(false)}
      >
        {TRACK_SORTS.map((sort) => (
          <SheetOption
            key={sort}
            icon={SORT_ICONS[sort]}
            label={t(`library.sort.${sort}.label`)}
            description={t(`library.sort.${sort}.order`)}
            isSelected={sort === selectedSort}
            onPress={() => selectSort(sort)}
          />
        ))}
      </Sheet>
    </>
  );
}
