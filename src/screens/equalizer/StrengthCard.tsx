import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEqualizerValues } from './useEqualizerValues';
import { Card } from '../../components/Card';
import { SliderRow } from '../../components/slider/SliderRow';
import { STRENGTH_RANGE } from '../../domain/sound/equalizer';
import { useEqualizerStore } from '../../hooks/useStores';

export function StrengthCard({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { bass, virtualizer } = useEqualizerValues();
  const setBass = useEqualizerStore((state) => state.setBass);
  const setVirtualizer = useEqualizerStore((state) => state.setVirtualizer);
  const sharedProps = { range: STRENGTH_RANGE, accessibilityStep: 5, disabled };
  return (
    <Card>
      <SliderRow
        {...sharedProps}
        icon="radio-outline"
        label={t('equalizer.bass')}
        value={bass}
        valueText={String(bass)}
        onChange={setBass}
      />
      <SliderRow
        {...sharedProps}
        icon="headset-outline"
        label={t('equalizer.virtualizer')}
        value={virtualizer}
        valueText={String(virtualizer)}
        onChange={setVirtualizer}
      />
    </Card>
  );
}
