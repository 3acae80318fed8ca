import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SleepTimerSheet } from './SleepTimerSheet';
import { useCountdownText } from './useCountdownText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import type { RunningSleepTimer } from '../../../domain/player/sleepTimer';
import { useSleepTimerStore } from '../../../hooks/useStores';

interface CountdownChipProps {
  timer: RunningSleepTimer;
  onPress(): void;
}

function CountdownChip({ timer, onPress }: CountdownChipProps): ReactNode {
  const { t } = useTranslation();
  const remaining = useCountdownText(timer);
  return (
    <Chip
      label={remaining}
      accessibilityLabel={t('player.sleepTimer.running', { remaining })}
      leadingIcon="moon"
      isSelected
      onPress={onPress}
    />
  );
}

/** Opens the sleep timer sheet, and shows the countdown while a timer runs. */
export function SleepTimerButton(): ReactNode {
  const { t } = useTranslation();
  const timer = useSleepTimerStore((state) => state.timer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {timer.state === 'running' ? (
        <CountdownChip timer={timer} onPress={openSheet} />
      ) : (
        <IconButton
          variant="round"
          icon="moon-outline"
          label={t('player.sleepTimer.title')}
          onPress={openSheet}
        />
      )}
      <SleepTimerSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
