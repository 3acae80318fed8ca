import type { TFunction } from 'i18next';

export function formatFrequency(frequencyHz: number, t: TFunction): string {
  return frequencyHz < 1000
    ? t('equalizer.hertz', { value: frequencyHz })
    : t('equalizer.kilohertz', { value: frequencyHz / 1000 });
}
