import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider, type SliderProps } from './Slider';
import { useHasLargeFont } from '../../hooks/useHasLargeFont';
import { useTheme } from '../../hooks/useTheme';
import { colors, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface LabelledSlider extends SliderProps {
  icon?: IconName;
}

interface SliderGroupProps {
  sliders: readonly LabelledSlider[];
}

function SliderLabel({ icon, label, disabled }: LabelledSlider): ReactNode {
  const { accent } = useTheme();
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={20} color={disabled ? colors.textMuted : accent} />}
      <Text variant="label" weight="regular" aria-hidden style={styles.labelText}>
        {label}
      </Text>
    </View>
  );
}

function SliderValue({ valueText }: LabelledSlider): ReactNode {
  return (
    <Text variant="secondary" color={colors.textMuted} isTabular aria-hidden style={styles.value}>
      {valueText}
    </Text>
  );
}

/** Three columns, so that the sliders align and get all the width that the longest label leaves. */
function InlineSliders({ sliders }: SliderGroupProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.textColumn}>
        {sliders.map((slider) => (
          <SliderLabel key={slider.label} {...slider} />
        ))}
      </View>
      <View style={styles.sliderColumn}>
        {sliders.map((slider) => (
          <Slider key={slider.label} {...slider} />
        ))}
      </View>
      <View style={styles.textColumn}>
        {sliders.map((slider) => (
          <SliderValue key={slider.label} {...slider} />
        ))}
      </View>
    </View>
  );
}

function StackedSliders({ sliders }: SliderGroupProps): ReactNode {
  return sliders.map((slider) => (
    <Fragment key={slider.label}>
      <View style={[styles.row, styles.stackedHeader]}>
        <SliderLabel {...slider} />
        <SliderValue {...slider} />
      </View>
      <Slider {...slider} style={styles.stackedSlider} />
    </Fragment>
  ));
}

/** The sliders of a card. Their labels and values are beside them, or above them in a large font. */
export function SliderGroup(props: SliderGroupProps): ReactNode {
  return useHasLargeFont() ? <StackedSliders {...props} /> : <InlineSliders {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelText: { flexShrink: 1 },
  value: { minWidth: 36, textAlign: 'right' },
  textColumn: { justifyContent: 'space-around' },
  sliderColumn: { flex: 1, marginLeft: spacing.xs },
  stackedHeader: { alignItems: 'center', justifyContent: 'space-between', paddingTop: spacing.sm },
  stackedSlider: { marginTop: -spacing.sm, marginHorizontal: spacing.md },
});
