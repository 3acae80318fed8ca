import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { SettingsScreenProps } from '../../navigation/routes';
import { colors, radii, spacing } from '../../theme/tokens';

interface StatementCardProps {
  icon: IconName;
  title: string;
  statement: string;
}

function StatementCard({ icon, title, statement }: StatementCardProps): ReactNode {
  return (
    <Card>
      <ListRow icon={icon} title={title} />
      <Text variant="paragraph" color={colors.textMuted} style={styles.statement}>
        {statement}
      </Text>
    </Card>
  );
}

export function AboutScreen({ navigation }: SettingsScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScrollColumn>
        <View style={styles.identity}>
          <View aria-hidden style={styles.iconMask}>
            <Image source={require('../../../assets/icon.svg')} style={styles.icon} />
          </View>
          <Text variant="screenTitle">{t('common.appName')}</Text>
          <Text variant="paragraph" isCentered>
            {t('settings.about.tagline')}
          </Text>
          <Text variant="secondary" color={colors.textMuted}>
            {t('settings.about.version', { version })}
          </Text>
        </View>
        <StatementCard
          icon="ear-outline"
          title={t('settings.about.hearingTitle')}
          statement={t('common.hearingWarning')}
        />
        <StatementCard
          icon="lock-closed-outline"
          title={t('settings.about.privacyTitle')}
          statement={t('settings.about.privacyStatement')}
        />
        <Card>
          <ListRow
            icon="document-text-outline"
            title={t('settings.licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  iconMask: {
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  // Like a launcher, the mask shows the central two thirds of the adaptive icon.
  icon: { position: 'absolute', inset: -22 },
  statement: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
