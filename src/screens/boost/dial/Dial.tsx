import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DialFace } from './DialFace';
import { DIAL_SIZE } from './dialLayout';
import { DialLevel } from './DialLevel';
import { DialMarkers } from './DialMarkers';
import { DialReadout } from './DialReadout';
import { useDialGesture } from './useDialGesture';
import { getAdjustableProps } from '../../../components/slider/getAdjustableProps';
import { UNITY_PERCENT } from '../../../domain/sound/gain';
import { useBoostStore, useSettingsStore } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { formatPercent } from '../../../i18n/format';
import { colors } from '../../../theme/tokens';
import { useActiveBoost } from '../useActiveBoost';

const ACCESSIBILITY_STEP_PERCENT = 5;

export function Dial({ scale }: { scale: number }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { percent, limit } = useActiveBoost();
  const safetyCeiling = useSettingsStore((state) => state.safetyCeiling);
  const requestBoost = useBoostStore((state) => state.requestBoost);
  const gesture = useDialGesture(percent, scale);

  const levelColor = percent > UNITY_PERCENT ? colors.warning : accent;
  const size = DIAL_SIZE * scale;
  const adjustableProps = getAdjustableProps({
    label: t('boost.level'),
    valueText: formatPercent(percent),
    onAdjust: (direction) => requestBoost(percent + direction * ACCESSIBILITY_STEP_PERCENT),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={[styles.centered, { width: size, height: size }]}>
        <View style={[styles.centered, styles.drawing, { transform: [{ scale }] }]}>
          <DialFace />
          <DialLevel percent={percent} thumbColor={levelColor} />
          <DialMarkers
            ceilingPercent={safetyCeiling}
            hearingLimitPercent={limit.reason === 'safetyCeiling' ? null : limit.percent}
          />
          <DialReadout percent={percent} gainColor={levelColor} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  drawing: { width: DIAL_SIZE, height: DIAL_SIZE, pointerEvents: 'none' },
});
