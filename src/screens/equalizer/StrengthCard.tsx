import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEqualizerValues } from './useEqualizerValues';
import { Card } from '../../components/Card';
import { SliderGroup } from '../../components/slider/SliderGroup';
import { STRENGTH_RANGE } from '../../domain/sound/equalizer';
import { useEqualizerStore } from '../../hooks/useStores';
import { formatInteger } from '../../i18n/format';

export function StrengthCard({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { bass, virtualizer } = useEqualizerValues();
  const setBass = useEqualizerStore((state) => state.setBass);
  const setVirtualizer = useEqualizerStore((state) => state.setVirtualizer);
  const sharedProps = { range: STRENGTH_RANGE, accessibilityStep: 5, disabled };
  return (
    <Card>
      <SliderGroup
        sliders={[
          {
            ...sharedProps,
            icon: 'radio-outline',
            label: t('equalizer.bass'),
            value: bass,
            valueText: formatInteger(bass),
            onChange: setBass,
          },
          {
            ...sharedProps,
            icon: 'headset-outline',
            label: t('equalizer.virtualizer'),
            value: virtualizer,
            valueText: formatInteger(virtualizer),
            onChange: setVirtualizer,
          },
        ]}
      />
    </Card>
  );
}
