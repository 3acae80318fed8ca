import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider, type SliderProps } from './Slider';
import { useTheme } from '../../hooks/useTheme';
import { colors, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const MAX_FONT_SCALE = 1.2;

interface SliderRowProps extends SliderProps {
  icon?: IconName;
}

/** A row of a card: a label, a slider and its value. */
export function SliderRow({ icon, ...sliderProps }: SliderRowProps): ReactNode {
  const { accent } = useTheme();
  return (
    <View style={styles.row}>
      {icon && (
        <Icon name={icon} size={20} color={sliderProps.disabled ? colors.textMuted : accent} />
      )}
      <Text
        variant="label"
        weight="regular"
        aria-hidden
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {sliderProps.label}
      </Text>
      <Slider {...sliderProps} style={styles.slider} />
      <Text
        variant="secondary"
        color={colors.textMuted}
        isTabular
        aria-hidden
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {sliderProps.valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { width: 96 },
  slider: { flex: 1 },
  value: { minWidth: 36, textAlign: 'right' },
});
