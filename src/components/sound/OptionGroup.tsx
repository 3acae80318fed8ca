import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { Text } from '../Text';

interface OptionGroupProps {
  title: string;
  children: ReactNode;
}

/** A heading and its SheetOption rows. */
export function OptionGroup({ title, children }: OptionGroupProps): ReactNode {
  return (
    <>
      <Text variant="label" role="heading" color={colors.textMuted} style={styles.title}>
        {title}
      </Text>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.xl, marginTop: spacing.lg, marginBottom: spacing.xs },
});
