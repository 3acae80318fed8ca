import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useTheme } from '../hooks/useTheme';
import type { Toast as ToastContent } from '../store/toastStore';
import { applyAlpha, colors, radii, sizes, spacing } from '../theme/tokens';

export function Toast({ type, message, action }: ToastContent): ReactNode {
  const theme = useTheme();
  const tint = type === 'error' ? colors.danger : theme.accent;
  const surface = { backgroundColor: theme.sheetBackground, borderColor: applyAlpha(tint, 0.4) };
  return (
    <View style={styles.frame}>
      <View style={[styles.toast, surface]}>
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color={tint} />
        <Text variant="label" role="alert" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <ScalingPressable onPress={action.onPress} style={styles.action}>
            <Text variant="button" color={theme.accentLight}>
              {action.label}
            </Text>
          </ScalingPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  toast: {
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1, marginVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
