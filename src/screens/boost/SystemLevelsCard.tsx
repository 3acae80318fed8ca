import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { SliderGroup } from '../../components/slider/SliderGroup';
import {
  getLevelPercent,
  SYSTEM_STREAMS,
  type SystemStream,
} from '../../domain/sound/systemLevels';
import { useSystemLevelStore } from '../../hooks/useStores';
import { formatPercent } from '../../i18n/format';

const STREAM_ICONS: Record<SystemStream, IconName> = {
  media: 'musical-notes-outline',
  ringtone: 'call-outline',
  alarm: 'alarm-outline',
  notification: 'notifications-outline',
};

export function SystemLevelsCard(): ReactNode {
  const { t } = useTranslation();
  const levels = useSystemLevelStore((state) => state.levels);
  const setLevel = useSystemLevelStore((state) => state.setLevel);
  return (
    <Card>
      <SliderGroup
        sliders={SYSTEM_STREAMS.map((stream) => ({
          icon: STREAM_ICONS[stream],
          label: t(`boost.streams.${stream}`),
          value: levels[stream].index,
          valueText: formatPercent(getLevelPercent(levels[stream])),
          range: { min: 0, max: levels[stream].maxIndex, step: 1 },
          onChange: (index) => setLevel(stream, index),
        }))}
      />
    </Card>
  );
}
