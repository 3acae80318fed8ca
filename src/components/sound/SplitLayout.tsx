import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ScrollColumn } from '../ScrollColumn';

/** Fits a row of six chips, or a slider row, between the column's gutters. */
const MIN_COLUMN_WIDTH = 340;

interface SplitLayoutProps {
  isSplit: boolean;
  mainContent: ReactNode;
  children: ReactNode;
}

/** Shows `mainContent` at the top of a scrolling column, or fixed beside it when `isSplit`. */
export function SplitLayout({ isSplit, mainContent, children }: SplitLayoutProps): ReactNode {
  return (
    <View style={styles.row}>
      {isSplit && <View style={styles.pane}>{mainContent}</View>}
      <View style={isSplit ? styles.sideColumn : styles.fullColumn}>
        <ScrollColumn>
          {!isSplit && mainContent}
          {children}
        </ScrollColumn>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, paddingLeft: spacing.lg, paddingBottom: spacing.xs },
  sideColumn: { width: '48%', minWidth: MIN_COLUMN_WIDTH },
  fullColumn: { flex: 1 },
});
