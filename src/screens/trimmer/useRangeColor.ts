import { type ClipRange, isValidClip } from '../../domain/ringtone/clip';
import { useTheme } from '../../hooks/useTheme';
import { colors } from '../../theme/tokens';

/** Returns the accent, or the danger color while `range` cannot be saved. */
export function useRangeColor(range: ClipRange): string {
  const { accent } = useTheme();
  return isValidClip(range) ? accent : colors.danger;
}
