import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountdownCard } from './CountdownCard';
import { CustomMinutesForm } from './CustomMinutesForm';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetOption } from '../../../components/sheet/SheetOption';
import { SheetSection } from '../../../components/sheet/SheetSection';
import { Text } from '../../../components/Text';
import { SLEEP_MINUTE_CHOICES, type SleepTimer } from '../../../domain/player/sleepTimer';
import { useSleepTimerStore } from '../../../hooks/useStores';
import { colors, spacing } from '../../../theme/tokens';

interface SleepTimerSheetProps {
  isOpen: boolean;
  onClose(): void;
}

function TimerChoices({ timer, onClose }: { timer: SleepTimer; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const startMinutesTimer = useSleepTimerStore((state) => state.startMinutesTimer);
  const startEndOfTrackTimer = useSleepTimerStore((state) => state.startEndOfTrackTimer);
  const [showsCustomForm, setShowsCustomForm] = useState(false);

  function selectMinutes(minutes: number): void {
    startMinutesTimer(minutes);
    onClose();
  }

  function selectEndOfTrack(): void {
    startEndOfTrackTimer();
    onClose();
  }

  if (showsCustomForm) {
    return <CustomMinutesForm onSubmit={selectMinutes} onBack={() => setShowsCustomForm(false)} />;
  }
  return (
    <>
      <SheetSection>
        {timer.state === 'running' ? (
          <CountdownCard timer={timer} />
        ) : (
          <Text variant="paragraph" color={colors.textMuted}>
            {t('player.sleepTimer.description')}
          </Text>
        )}
        <View style={styles.chips}>
          {SLEEP_MINUTE_CHOICES.map((minutes) => (
            <Chip
              key={minutes}
              label={t('player.sleepTimer.shortMinutes', { value: minutes })}
              accessibilityLabel={t('player.sleepTimer.minutes', { count: minutes })}
              onPress={() => selectMinutes(minutes)}
              style={styles.chip}
            />
          ))}
        </View>
      </SheetSection>
      <SheetOption
        icon="musical-note-outline"
        label={t('player.sleepTimer.endOfTrack')}
        onPress={selectEndOfTrack}
      />
      <SheetOption
        icon="timer-outline"
        label={t('player.sleepTimer.custom')}
        onPress={() => setShowsCustomForm(true)}
      />
    </>
  );
}

export function SleepTimerSheet({ isOpen, onClose }: SleepTimerSheetProps): ReactNode {
  const { t } = useTranslation();
  // Read outside the sheet, so that a new timer does not resize it while it slides out.
  const timer = useSleepTimerStore((state) => state.timer);
  return (
    <Sheet isOpen={isOpen} title={t('player.sleepTimer.title')} onClose={onClose}>
      <TimerChoices timer={timer} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md },
  chip: { flex: 1, paddingHorizontal: 0 },
});
