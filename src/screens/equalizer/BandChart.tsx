import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BandPlot } from './BandPlot';
import { formatFrequency } from './formatFrequency';
import { TRACK_INSET } from './plotLayout';
import { useEqualizerValues } from './useEqualizerValues';
import { Text } from '../../components/Text';
import { BAND_FREQUENCIES_HZ, BAND_GAIN_RANGE } from '../../domain/sound/equalizer';
import { useTheme } from '../../hooks/useTheme';
import { formatSignedDecimal } from '../../i18n/format';
import { colors, spacing } from '../../theme/tokens';

const AXIS_LABELS = [`+${BAND_GAIN_RANGE.max}`, '0', `−${BAND_GAIN_RANGE.max}`];
const AXIS_WIDTH = 38;
const MIN_PLOT_HEIGHT = 132;
const PLOT_WINDOW_FRACTION = 0.27;

interface ColumnLabelsProps {
  labels: string[];
  color: string;
  weight: 'medium' | 'bold';
}

/** Hidden from screen readers, because each slider announces its frequency and gain. */
function ColumnLabels({ labels, color, weight }: ColumnLabelsProps): ReactNode {
  return (
    <View aria-hidden style={styles.columnLabels}>
      {labels.map((label, bandIndex) => (
        <Text
          key={bandIndex}
          variant="secondary"
          weight={weight}
          color={color}
          isCentered
          isTabular
          maxFontSizeMultiplier={1.2}
          style={styles.columnLabel}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** The band plot with its gains above it, its frequencies below it and its decibel axis. */
export function BandChart({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { accentLight } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { gainsDb } = useEqualizerValues();
  const minHeight = Math.max(Math.round(windowHeight * PLOT_WINDOW_FRACTION), MIN_PLOT_HEIGHT);

  return (
    <View style={styles.chart}>
      <ColumnLabels
        labels={gainsDb.map(formatSignedDecimal)}
        color={disabled ? colors.textMuted : accentLight}
        weight="bold"
      />
      <View style={[styles.plotRow, { minHeight }]}>
        <View aria-hidden style={styles.axis}>
          {AXIS_LABELS.map((label) => (
            <Text
              key={label}
              variant="secondary"
              color={colors.textMuted}
              allowFontScaling={false}
              style={styles.axisLabel}
            >
              {label}
            </Text>
          ))}
        </View>
        <BandPlot gainsDb={gainsDb} disabled={disabled} />
      </View>
      <ColumnLabels
        labels={BAND_FREQUENCIES_HZ.map((frequencyHz) => formatFrequency(frequencyHz, t))}
        color={colors.textMuted}
        weight="medium"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, gap: spacing.xs, paddingRight: spacing.lg },
  columnLabels: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  columnLabel: { flex: 1 },
  plotRow: { flexGrow: 1, flexDirection: 'row' },
  axis: {
    width: AXIS_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
  axisLabel: { fontSize: 10, lineHeight: 2 * TRACK_INSET },
});
