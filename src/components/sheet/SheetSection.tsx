import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Pads and spaces sheet content that is not a full-width row. */
export function SheetSection({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, paddingHorizontal: spacing.xl },
});
