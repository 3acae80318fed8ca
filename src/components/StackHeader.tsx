import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { sizes, spacing } from '../theme/tokens';

interface StackHeaderProps {
  title?: string;
  /** Defaults to a Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A centered title between two icon buttons. */
export function StackHeader({ title, leading, trailing }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leading ?? (
        <IconButton
          icon="chevron-back"
          iconSize={24}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      {title !== undefined && (
        <Text
          variant="row"
          role="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row' },
});
