import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Note } from '../../components/sound/Note';
import { SwitchRow } from '../../components/SwitchRow';
import { useOtherAppsStore } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';

export function OtherAppsCard(): ReactNode {
  const { t } = useTranslation();
  const status = useOtherAppsStore((state) => state.status);
  const setEnabled = useOtherAppsStore((state) => state.setEnabled);
  const isOn = status === 'on';
  return (
    <Card>
      <SwitchRow
        icon="game-controller-outline"
        title={t('boost.otherApps.title')}
        subtitle={t(isOn ? 'boost.otherApps.active' : 'boost.otherApps.description')}
        isOn={isOn}
        onChange={setEnabled}
      />
      {isOn && (
        <Note
          isInCard
          icon="information-circle-outline"
          color={colors.textMuted}
          message={t('boost.otherApps.activeNote')}
        />
      )}
      {status === 'refused' && (
        <Note isInCard icon="information-circle" message={t('boost.otherApps.refused')} />
      )}
    </Card>
  );
}
