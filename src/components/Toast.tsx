import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useTheme } from '../hooks/useTheme';
import type { Toast as ToastContent } from '../store/toastStore';
import { applyAlpha, colors, radii, sizes, spacing } from '../theme/tokens';

interface ToastProps extends ToastContent {
  onDismiss(): void;
}

/** A tap on the message or on the action dismisses it. */
export function Toast({ type, message, action, onDismiss }: ToastProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const tint = type === 'error' ? colors.danger : theme.accent;
  const surface = { backgroundColor: theme.sheetBackground, borderColor: applyAlpha(tint, 0.4) };

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={styles.frame}>
      <View style={[styles.toast, surface]}>
        <Pressable
          role="button"
          accessibilityHint={t('common.close')}
          onPress={() => onDismiss()}
          style={styles.summary}
        >
          <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color={tint} />
          <Text variant="label" role="alert" numberOfLines={8} style={styles.message}>
            {message}
          </Text>
          {!action && <Icon name="close" size={18} color={colors.textMuted} />}
        </Pressable>
        {action && (
          <ScalingPressable onPress={handleActionPress} style={styles.action}>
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
    flexDirection: 'row',
    borderRadius: radii.tile,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  summary: {
    flex: 1,
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, marginVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.gutter,
  },
});
