import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ROUTE_ICONS } from '../../components/routeIcons';
import { useProfileLabels } from '../../components/sound/useProfileLabels';
import { getBoostLimit, getEffectivePercent } from '../../domain/sound/gain';
import type { OutputRoute } from '../../domain/sound/output';
import { useProfileStore, useSettingsStore } from '../../hooks/useStores';
import { formatPercent, joinDetails } from '../../i18n/format';

interface ProfileRowProps {
  route: OutputRoute;
  onPress(): void;
}

export function ProfileRow({ route, onPress }: ProfileRowProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore((state) => state.profiles[route]);
  const isInUse = useProfileStore((state) => state.activeProfile.route === route);
  const { routeName, presetName } = useProfileLabels(profile);
  const percent = useSettingsStore((state) =>
    getEffectivePercent(profile.boostPercent, getBoostLimit(state, route)),
  );
  const summary = profile.enabled
    ? joinDetails(formatPercent(percent), presetName)
    : t('common.off');

  return (
    <ListRow
      icon={ROUTE_ICONS[route]}
      title={routeName}
      subtitle={joinDetails(isInUse ? t('boost.profile.inUse') : null, summary)}
      onPress={onPress}
    />
  );
}
