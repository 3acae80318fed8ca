import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoostChips } from './BoostChips';
import { DialPanel } from './DialPanel';
import { OtherAppsCard } from './OtherAppsCard';
import { OutputChip } from './OutputChip';
import { SystemLevelsCard } from './SystemLevelsCard';
import { Screen } from '../../components/Screen';
import { SplitLayout } from '../../components/sound/SplitLayout';
import { TabHeader } from '../../components/TabHeader';
import { useIsLandscape } from '../../hooks/useIsLandscape';

export function BoostScreen(): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.boost')} trailing={<OutputChip />} />
      <SplitLayout isSplit={isLandscape} mainContent={<DialPanel />}>
        <BoostChips />
        <SystemLevelsCard />
        <OtherAppsCard />
      </SplitLayout>
    </Screen>
  );
}
