import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLength } from '../../components/ringtone/formatClip';
import { Text } from '../../components/Text';
import { type ClipRange, getLengthMs, isValidClip } from '../../domain/ringtone/clip';
import { formatDecimal } from '../../i18n/format';
import { colors, spacing } from '../../theme/tokens';

interface ClipLengthProps {
  range: ClipRange;
  isCompact: boolean;
}

export function ClipLength({ range, isCompact }: ClipLengthProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('ringtone.length', { length: formatLength(range) })}
      style={styles.row}
    >
      <Text
        variant="screenTitle"
        color={isValidClip(range) ? colors.text : colors.danger}
        isTabular
        style={!isCompact && styles.largeValue}
      >
        {formatDecimal(getLengthMs(range) / 1000)}
      </Text>
      <Text variant={isCompact ? 'label' : 'section'} weight="regular" color={colors.textMuted}>
        {t('ringtone.secondsUnit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  largeValue: { fontSize: 48, letterSpacing: -1 },
});
