import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { NameSheet } from '../../components/sheet/NameSheet';
import { useEqualizerStore } from '../../hooks/useStores';

export function SavePresetButton({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const savePreset = useEqualizerStore((state) => state.savePreset);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label={t('equalizer.presets.save')}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <NameSheet
        isOpen={isSheetOpen}
        title={t('equalizer.presets.save')}
        onSubmit={savePreset}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
