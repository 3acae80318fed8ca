import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepButton } from './StepButton';
import type { Trim } from './useTrim';
import { Card } from '../../components/Card';
import { formatPreciseTime } from '../../components/ringtone/formatClip';
import { Text } from '../../components/Text';
import { type ClipEdge, moveEdge, TRIM_STEP_MS } from '../../domain/ringtone/clip';
import { colors, spacing } from '../../theme/tokens';

const HOUR_MS = 3_600_000;

function EdgeStepper({ trim, edge }: { trim: Trim; edge: ClipEdge }): ReactNode {
  const { t } = useTranslation();
  const timeMs = trim.range[edge];
  const earlierMs = moveEdge(trim.range, edge, timeMs - TRIM_STEP_MS, trim.durationMs)[edge];
  const laterMs = moveEdge(trim.range, edge, timeMs + TRIM_STEP_MS, trim.durationMs)[edge];
  return (
    <Card style={styles.stepper}>
      <StepButton
        icon="remove"
        label={t(`ringtone.edges.${edge}.earlier`)}
        disabled={earlierMs === timeMs}
        onStep={() => trim.moveEdge(edge, earlierMs)}
      />
      <View accessible style={styles.labels}>
        <Text variant="secondary" color={colors.textMuted} maxFontSizeMultiplier={1.4}>
          {t(`ringtone.edges.${edge}.label`)}
        </Text>
        <Text
          variant={trim.durationMs < HOUR_MS ? 'section' : 'button'}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          adjustsFontSizeToFit
        >
          {formatPreciseTime(timeMs)}
        </Text>
      </View>
      <StepButton
        icon="add"
        label={t(`ringtone.edges.${edge}.later`)}
        disabled={laterMs === timeMs}
        onStep={() => trim.moveEdge(edge, laterMs)}
      />
    </Card>
  );
}

export function EdgeSteppers({ trim }: { trim: Trim }): ReactNode {
  return (
    <View style={styles.row}>
      <EdgeStepper trim={trim} edge="startMs" />
      <EdgeStepper trim={trim} edge="endMs" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stepper: { flex: 1, minHeight: 62, flexDirection: 'row', alignItems: 'center' },
  // The time may extend into the buttons' padding on a narrow screen.
  labels: { flex: 1, alignItems: 'center', marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
