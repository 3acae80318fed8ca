import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from './ColorDot';
import { ColorSheet, type PaletteEdit } from './ColorSheet';
import { Icon } from '../../components/Icon';
import { ScalingPressable } from '../../components/ScalingPressable';
import { Text } from '../../components/Text';
import { canAddColor, SWATCH_NAMES } from '../../domain/party/party';
import { usePartyStore } from '../../hooks/useStores';
import { colors, sizes, spacing } from '../../theme/tokens';

const DOT_SIZE = 36;
const DOT_PADDING = (sizes.touchTarget - DOT_SIZE) / 2;

export function PaletteRow(): ReactNode {
  const { t } = useTranslation();
  const palette = usePartyStore((state) => state.palette);
  const isWarningOpen = usePartyStore((state) => state.strobe.status === 'confirmingStart');
  const [edit, setEdit] = useState<PaletteEdit | null>(null);
  // A shake can open the strobe warning while the color sheet is open.
  if (isWarningOpen && edit) setEdit(null);

  return (
    <View style={styles.row}>
      <Text variant="label" weight="regular" style={styles.label}>
        {t('party.palette.label')}
      </Text>
      <View style={styles.dots}>
        {palette.map((color) => (
          <ScalingPressable
            key={color}
            aria-label={t('party.palette.changeNamed', {
              name: t(`party.swatches.${SWATCH_NAMES[color]}`),
            })}
            onPress={() => setEdit({ type: 'change', color })}
            style={styles.button}
          >
            <ColorDot color={color} size={DOT_SIZE} />
          </ScalingPressable>
        ))}
        {canAddColor(palette) && (
          <ScalingPressable
            aria-label={t('party.palette.add')}
            onPress={() => setEdit({ type: 'add' })}
            style={styles.button}
          >
            <ColorDot color={colors.tile} size={DOT_SIZE}>
              <Icon name="add" />
            </ColorDot>
          </ScalingPressable>
        )}
      </View>
      <ColorSheet edit={edit} onClose={() => setEdit(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg - DOT_PADDING,
    paddingVertical: spacing.xs,
  },
  label: { marginLeft: DOT_PADDING, marginVertical: DOT_PADDING },
  dots: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  button: { padding: DOT_PADDING },
});
