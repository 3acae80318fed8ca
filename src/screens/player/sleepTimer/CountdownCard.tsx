import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCountdownText } from './useCountdownText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { RunningSleepTimer } from '../../../domain/player/sleepTimer';
import { useSleepTimerStore } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { colors, spacing } from '../../../theme/tokens';

export function CountdownCard({ timer }: { timer: RunningSleepTimer }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const cancelTimer = useSleepTimerStore((state) => state.cancelTimer);
  const countdownText = useCountdownText(timer);
  return (
    <Card style={styles.card}>
      <Text variant="label" color={colors.textMuted} isCentered>
        {t(`player.sleepTimer.countdown.${timer.mode}`)}
      </Text>
      <Text variant="display" role="timer" color={accent} isTabular style={styles.countdown}>
        {countdownText}
      </Text>
      <Button
        variant="secondary"
        label={t('player.sleepTimer.cancel')}
        onPress={cancelTimer}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  countdown: { fontSize: 48 },
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
});
