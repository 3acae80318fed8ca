import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileSoundCard } from './ProfileSoundCard';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ROUTE_ICONS } from '../../components/routeIcons';
import { Screen } from '../../components/Screen';
import { InUseBadge } from '../../components/sound/InUseBadge';
import { SplitLayout } from '../../components/sound/SplitLayout';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import type { OutputRoute } from '../../domain/sound/output';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useProfileStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import type { SettingsScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

function RouteSummary({ route }: { route: OutputRoute }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const isInUse = useProfileStore((state) => state.activeProfile.route === route);
  return (
    <View style={styles.summary}>
      <IconTile icon={ROUTE_ICONS[route]} size={88} color={accent} />
      <Text variant="screenTitle" role="heading" isCentered>
        {t(`common.routes.${route}`)}
      </Text>
      {isInUse && <InUseBadge />}
    </View>
  );
}

export function ProfileScreen({ route }: SettingsScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { outputRoute } = route.params;
  const isLandscape = useIsLandscape();
  const profile = useProfileStore((state) => state.profiles[outputRoute]);
  const updateProfile = useProfileStore((state) => state.updateProfile);
  return (
    <Screen>
      <StackHeader title={t('boost.profile.title')} />
      <SplitLayout isSplit={isLandscape} mainContent={<RouteSummary route={outputRoute} />}>
        <Card>
          <SwitchRow
            icon="power-outline"
            title={t('boost.profile.enabled')}
            subtitle={t(
              profile.enabled
                ? 'boost.profile.enabledDescription'
                : 'boost.profile.disabledDescription',
            )}
            isOn={profile.enabled}
            onChange={(enabled) => updateProfile(outputRoute, { enabled })}
          />
        </Card>
        {profile.enabled && <ProfileSoundCard key={outputRoute} profile={profile} />}
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});
