import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { applyAlpha, colors } from '../theme/tokens';

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** Tints the icon and the tile. */
  color?: string;
}

export function IconTile({ icon, size = 36, color }: IconTileProps): ReactNode {
  const backgroundColor = color ? applyAlpha(color, 0.14) : colors.tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
