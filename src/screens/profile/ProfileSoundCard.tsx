import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultBoostSlider } from './DefaultBoostSlider';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PresetPicker } from '../../components/sound/PresetPicker';
import { useProfileLabels } from '../../components/sound/useProfileLabels';
import type { OutputProfile } from '../../domain/sound/profile';
import { useProfileStore, useSettingsStore } from '../../hooks/useStores';
import { joinDetails } from '../../i18n/format';

export function ProfileSoundCard({ profile }: { profile: OutputProfile }): ReactNode {
  const { t } = useTranslation();
  const { presetName } = useProfileLabels(profile);
  const eqEnabled = useSettingsStore((state) => state.eqEnabled);
  const updateProfile = useProfileStore((state) => state.updateProfile);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card>
      <DefaultBoostSlider profile={profile} />
      <ListRow
        icon="options-outline"
        title={t('common.tabs.equalizer')}
        subtitle={joinDetails(presetName, eqEnabled ? null : t('equalizer.offTitle'))}
        onPress={() => setIsPickerOpen(true)}
      />
      <PresetPicker
        isOpen={isPickerOpen}
        profile={profile}
        onSelect={(eqPresetId) => updateProfile(profile.route, { eqPresetId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}
