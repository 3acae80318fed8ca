import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useEqualizerStore, useProfileStore } from '../../hooks/useStores';
import { formatPresetName } from '../../i18n/format';
import { colors, sizes, spacing } from '../../theme/tokens';

/** A scrolling row with one chip for each preset, which keeps the selected chip in view. */
export function PresetChips({ disabled }: { disabled: boolean }): ReactNode {
  const { i18n } = useTranslation();
  const presets = useEqualizerStore((state) => state.presets);
  const selectPreset = useEqualizerStore((state) => state.selectPreset);
  const selectedId = useProfileStore((state) => state.activeProfile.eqPresetId);
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});

  const selectedOffset = selectedId === null ? undefined : offsetsById[selectedId];
  useEffect(() => {
    if (selectedOffset === undefined) return;
    // The margin leaves enough of the previous chip in view to press it.
    scrollRef.current?.scrollTo({
      x: Math.max(selectedOffset - sizes.touchTarget - spacing.sm, 0),
    });
  }, [selectedOffset]);

  function storeOffset(presetId: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setOffsetsById((offsets) => ({ ...offsets, [presetId]: layout.x }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {presets.map((preset) => (
        <View key={preset.id} onLayout={(event) => storeOffset(preset.id, event)}>
          <Chip
            label={formatPresetName(preset, i18n.language)}
            isSelected={preset.id === selectedId}
            disabled={disabled}
            onPress={() => selectPreset(preset.id)}
            style={styles.chip}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the row through the column's gutter to the screen's edge.
  row: { marginRight: -spacing.lg, borderLeftWidth: 1, borderColor: colors.outline },
  content: { gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.lg },
  chip: { minWidth: 64, maxWidth: 160 },
});
