import { useTranslation } from 'react-i18next';

import { findProfilePreset, type OutputProfile } from '../../domain/sound/profile';
import { useEqualizerStore } from '../../hooks/useStores';
import { formatPresetName } from '../../i18n/format';

interface ProfileLabels {
  routeName: string;
  presetName: string;
  /** Names the profile, and warns that edits are temporary while it is disabled. */
  profileCaption: string;
}

export function useProfileLabels(profile: OutputProfile): ProfileLabels {
  const { t } = useTranslation();
  const preset = useEqualizerStore((state) => findProfilePreset(profile, state.presets));
  const routeName = t(`common.routes.${profile.route}`);
  const captionKey = profile.enabled ? 'boost.profile.name' : 'boost.profile.disabledName';
  return {
    routeName,
    presetName: formatPresetName(preset),
    profileCaption: t(captionKey, { route: routeName }),
  };
}
