// A component that calls these functions must also call useTranslation(), so that it renders again
// when the language changes.
import { i18n } from './i18n';
import type { EqPreset } from '../domain/sound/presets';
import type { Track } from '../domain/track';

export function formatInteger(value: number): string {
  return i18n.t('common.integer', { value });
}

export function formatPercent(percent: number): string {
  return i18n.t('common.percent', { value: percent });
}

/** Formats `value` with exactly one fraction digit. */
export function formatDecimal(value: number): string {
  return i18n.t('common.decimal', { value });
}

/** Formats as "+4.0", "0.0" or "−2.5". */
export function formatSignedDecimal(value: number): string {
  const magnitude = formatDecimal(Math.abs(value));
  if (value === 0) return magnitude;
  return (value > 0 ? '+' : '−') + magnitude;
}

/** A null `preset` stands for a profile's custom values. */
export function formatPresetName(preset: EqPreset | null, language = i18n.language): string {
  if (preset && !preset.builtIn) return preset.name;
  return i18n.t(`common.presets.${preset?.id ?? 'custom'}`, { lng: language });
}

export function formatArtist({ artist }: Pick<Track, 'artist'>): string {
  return artist ?? i18n.t('common.unknownArtist');
}

/** Joins the parts of a secondary line with a middle dot, omitting null parts. */
export function joinDetails(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}
