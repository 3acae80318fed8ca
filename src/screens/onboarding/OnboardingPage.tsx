import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { OnboardingEmblem } from './OnboardingEmblem';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import type { IconName } from '../../components/Icon';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTheme } from '../../hooks/useTheme';
import { colors, sizes, spacing } from '../../theme/tokens';

const PAGE_COUNT = 3;
const TALL_WINDOW_HEIGHT = 760;

interface OnboardingPageProps {
  pageIndex: number;
  icon: IconName;
  isWarning?: boolean;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
  /** The rows of the card under the message. */
  children: ReactNode;
}

export function OnboardingPage({
  pageIndex,
  icon,
  isWarning = false,
  title,
  message,
  primaryAction,
  secondaryAction,
  children,
}: OnboardingPageProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const pageNumber = pageIndex + 1;

  return (
    <>
      <TabHeader
        title={t('common.appName')}
        trailing={
          <Text variant="label">{t('onboarding.step', { pageNumber, pageCount: PAGE_COUNT })}</Text>
        }
      />
      <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}>
        <OnboardingEmblem
          icon={icon}
          color={isWarning ? colors.warning : accent}
          size={height >= TALL_WINDOW_HEIGHT ? 230 : 140}
          progress={pageNumber / PAGE_COUNT}
        />
        <View style={styles.text}>
          <Text variant="screenTitle" role="heading" isCentered={!isLandscape}>
            {title}
          </Text>
          <Text variant="paragraph" color={colors.textMuted} isCentered={!isLandscape}>
            {message}
          </Text>
          {!isLandscape && <Card style={styles.card}>{children}</Card>}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {secondaryAction ? (
          <ButtonRow
            isLarge
            left={{ ...secondaryAction, variant: 'secondary' }}
            right={primaryAction}
          />
        ) : (
          <Button isLarge {...primaryAction} />
        )}
      </View>
      <DoubleTapGuard />
    </>
  );
}

const column = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.gutter,
} as const;

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  landscapeContent: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: spacing.sm },
  card: { marginTop: spacing.md },
  footer: { ...column, paddingVertical: spacing.lg },
});
