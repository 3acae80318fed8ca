import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeckRow } from './DeckRow';
import { LanguageRow } from './LanguageRow';
import { ProfileRow } from './ProfileRow';
import { SafetyRows } from './SafetyRows';
import { SettingsGroup } from './SettingsGroup';
import { ThemePicker } from './ThemePicker';
import { version } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TabHeader } from '../../components/TabHeader';
import { OUTPUT_ROUTES } from '../../domain/sound/output';
import type { SettingsScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: SettingsScreenProps<'SettingsHome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScrollColumn>
        <SettingsGroup title={t('settings.appearance')}>
          <ThemePicker />
          <DeckRow />
        </SettingsGroup>
        <SettingsGroup title={t('settings.safety')}>
          <SafetyRows />
        </SettingsGroup>
        <SettingsGroup title={t('settings.profiles.title')}>
          {OUTPUT_ROUTES.map((outputRoute) => (
            <ProfileRow
              key={outputRoute}
              route={outputRoute}
              onPress={() => navigation.navigate('Profile', { outputRoute })}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title={t('settings.general')}>
          <ListRow
            icon="notifications-outline"
            title={t('settings.ringtones.title')}
            subtitle={t('settings.ringtones.subtitle')}
            onPress={() => navigation.navigate('Ringtones')}
          />
          <LanguageRow />
          <ListRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            subtitle={t('settings.about.version', { version })}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScrollColumn>
    </Screen>
  );
}
