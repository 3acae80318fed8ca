import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { applyAlpha, radii, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function InUseBadge(): ReactNode {
  const { t } = useTranslation();
  const { accent, accentLight } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: applyAlpha(accent, 0.14) }]}>
      <Icon name="ellipse" size={8} color={accent} />
      <Text variant="secondary" weight="bold" color={accentLight} maxFontSizeMultiplier={1.2}>
        {t('boost.profile.inUse')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
