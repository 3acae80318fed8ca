import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutputMeter } from './OutputMeter';
import { Text } from '../../../components/Text';
import { convertGainToDb } from '../../../domain/math';
import { UNITY_PERCENT } from '../../../domain/sound/gain';
import { formatInteger, formatSignedDecimal } from '../../../i18n/format';
import { colors, spacing } from '../../../theme/tokens';

interface DialReadoutProps {
  percent: number;
  gainColor: string;
}

export function DialReadout({ percent, gainColor }: DialReadoutProps): ReactNode {
  const { t } = useTranslation();
  const gainDb = convertGainToDb(percent / UNITY_PERCENT);
  return (
    <View style={styles.readout}>
      <View style={styles.percent}>
        <Text variant="display" isTabular allowFontScaling={false} style={styles.number}>
          {formatInteger(percent)}
        </Text>
        <Text variant="title" color={colors.textMuted} allowFontScaling={false}>
          {t('common.percentSign')}
        </Text>
      </View>
      <Text
        variant="label"
        color={gainColor}
        isTabular
        maxFontSizeMultiplier={1.3}
        style={styles.gain}
      >
        {percent === 0
          ? t('boost.muted')
          : t('common.decibels', { value: formatSignedDecimal(gainDb) })}
      </Text>
      <OutputMeter gainDb={gainDb} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  percent: { flexDirection: 'row', alignItems: 'baseline', gap: 2, marginLeft: spacing.sm },
  number: { fontSize: 58, lineHeight: 64, letterSpacing: -2 },
  gain: { marginBottom: spacing.md },
});
