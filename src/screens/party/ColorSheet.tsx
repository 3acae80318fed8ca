import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from './ColorDot';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScalingPressable } from '../../components/ScalingPressable';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetSection } from '../../components/sheet/SheetSection';
import { Text } from '../../components/Text';
import {
  canRemoveColor,
  SWATCH_COLORS,
  SWATCH_NAMES,
  type SwatchColor,
} from '../../domain/party/party';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePartyStore } from '../../hooks/useStores';
import { colors, sizes, spacing } from '../../theme/tokens';

export type PaletteEdit = { type: 'add' } | { type: 'change'; color: SwatchColor };

interface ColorSheetProps {
  /** Null closes the sheet. */
  edit: PaletteEdit | null;
  onClose(): void;
}

interface SwatchProps {
  color: SwatchColor;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function Swatch({ color, isSelected, disabled, onPress }: SwatchProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useIsLandscape() ? 6 : 4;
  return (
    <ScalingPressable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.swatch, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <ColorDot color={color} size={sizes.touchTarget}>
        {isSelected && <Icon name="checkmark" size={26} color={colors.textOnAccent} />}
      </ColorDot>
      <Text variant="secondary" isCentered maxFontSizeMultiplier={1.4}>
        {t(`party.swatches.${SWATCH_NAMES[color]}`)}
      </Text>
    </ScalingPressable>
  );
}

export function ColorSheet({ edit, onClose }: ColorSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePartyStore((state) => state.palette);
  const addColor = usePartyStore((state) => state.addColor);
  const replaceColor = usePartyStore((state) => state.replaceColor);
  const removeColor = usePartyStore((state) => state.removeColor);
  const editedColor = edit?.type === 'change' ? edit.color : null;

  function handleSelect(color: SwatchColor): void {
    if (editedColor) replaceColor(editedColor, color);
    else addColor(color);
    onClose();
  }

  function handleRemove(color: SwatchColor): void {
    removeColor(color);
    onClose();
  }

  return (
    <Sheet
      isOpen={edit !== null}
      title={t(editedColor ? 'party.palette.change' : 'party.palette.add')}
      onClose={onClose}
    >
      <SheetSection>
        <View role="radiogroup" style={styles.grid}>
          {SWATCH_COLORS.map((color) => (
            <Swatch
              key={color}
              color={color}
              isSelected={color === editedColor}
              disabled={color !== editedColor && palette.includes(color)}
              onPress={() => handleSelect(color)}
            />
          ))}
        </View>
        <Text variant="secondary" color={colors.textMuted} isCentered>
          {t('party.palette.hint')}
        </Text>
        {editedColor && (
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t('party.palette.remove')}
            disabled={!canRemoveColor(palette)}
            onPress={() => handleRemove(editedColor)}
          />
        )}
      </SheetSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
  swatch: { alignItems: 'center', gap: spacing.xs },
});
