import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme/tokens';

const TITLE_WIDTHS = [168, 124, 196, 144, 180, 112, 156, 132];

/** Stands in for the rows until the first scan has stored a page. */
export function SkeletonList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('library.scan.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((width, index) => (
        <View key={width} style={[styles.row, { opacity: 1 - index / TITLE_WIDTHS.length }]}>
          <View style={styles.artwork} />
          <View style={styles.lines}>
            <View style={[styles.line, { width, height: 12 }]} />
            <View style={[styles.line, { width: width * 0.6, height: 8 }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  row: { height: sizes.trackRow, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  artwork: { width: 48, height: 48, borderRadius: radii.artwork, backgroundColor: colors.track },
  lines: { gap: spacing.sm },
  line: { borderRadius: radii.pill, backgroundColor: colors.track },
});
