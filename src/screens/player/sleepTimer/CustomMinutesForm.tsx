import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../../components/ButtonRow';
import { SheetSection } from '../../../components/sheet/SheetSection';
import { SheetTextField } from '../../../components/sheet/SheetTextField';
import { parseSleepMinutes, SLEEP_MINUTES_RANGE } from '../../../domain/player/sleepTimer';

interface CustomMinutesFormProps {
  onSubmit(minutes: number): void;
  onBack(): void;
}

export function CustomMinutesForm({ onSubmit, onBack }: CustomMinutesFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);
  const { min, max } = SLEEP_MINUTES_RANGE;

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setHasError(false);
  }

  function handleSubmit(): void {
    const minutes = parseSleepMinutes(text);
    if (minutes === null) setHasError(true);
    else onSubmit(minutes);
  }

  return (
    <SheetSection>
      <SheetTextField
        label={t('player.sleepTimer.customLabel', { min, max })}
        errorMessage={hasError ? t('player.sleepTimer.customError', { min, max }) : null}
        value={text}
        inputMode="numeric"
        autoFocus
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <ButtonRow
        isLarge
        left={{ label: t('common.back'), variant: 'secondary', onPress: onBack }}
        right={{ label: t('player.sleepTimer.start'), onPress: handleSubmit }}
      />
    </SheetSection>
  );
}
