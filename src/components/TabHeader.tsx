import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { sizes, spacing } from '../theme/tokens';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
});
