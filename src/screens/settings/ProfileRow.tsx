import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ROUTE_ICONS } from '../../components/routeIcons';
import { getBoostLimit, getEffectivePercent } from '../../domain/sound/gain';
import type { OutputRoute } from '../../domain/sound/output';
import { findProfilePreset } from '../../domain/sound/profile';
import { useEqualizerStore, useProfileStore, useSettingsStore } from '../../hooks/useStores';
import { formatPercent, formatPresetName, joinDetails } from '../../i18n/format';

interface ProfileRowProps {
  route: OutputRoute;
  onPress(): void;
}

export function ProfileRow({ route, onPress }: ProfileRowProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore((state) => state.profiles[route]);
  const isInUse = useProfileStore((state) => state.activeProfile.route === route);
  const preset = useEqualizerStore((state) => findProfilePreset(profile, state.presets));
  const percent = useSettingsStore((state) =>
    getEffectivePercent(profile.boostPercent, getBoostLimit(state, route)),
  );
  const summary = profile.enabled
    ? joinDetails(formatPercent(percent), formatPresetName(preset))
    : t('common.off');

  return (
    <ListRow
      icon={ROUTE_ICONS[route]}
      title={t(`common.routes.${route}`)}
      subtitle={joinDetails(isInUse ? t('settings.profiles.inUse') : null, summary)}
      onPress={onPress}
    />
  );
}
