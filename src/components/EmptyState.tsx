import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useTheme } from '../hooks/useTheme';
import { colors, spacing } from '../theme/tokens';

/** Below this height, at a font scale of 1, the icon would push the button out of view. */
const MIN_HEIGHT_FOR_ICON = 250;

interface EmptyStateProps {
  icon?: IconName;
  /** Shown in the position of the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action: ButtonProps;
}

/** An empty or error state: what happened, and one action that resolves it. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const { accent } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const showsIcon = size === null || size.height >= MIN_HEIGHT_FOR_ICON * fontScale;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      contentContainerStyle={styles.content}
    >
      {icon && showsIcon && <Icon name={icon} size={72} color={accent} />}
      {illustration}
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="paragraph" color={colors.textMuted} isCentered style={styles.message}>
        {message}
      </Text>
      <Button style={styles.button} {...action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  message: { maxWidth: 320 },
  button: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
