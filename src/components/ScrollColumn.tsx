import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme/tokens';

/** A scrolling column of cards, centered on wide screens. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
