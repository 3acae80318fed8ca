import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { SheetSection } from './SheetSection';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTheme } from '../../hooks/useTheme';
import { colors, spacing } from '../../theme/tokens';
import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  tone: 'neutral' | 'warning' | 'danger';
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Replaces the cancel button. */
  secondaryAction?: ButtonProps;
  onConfirm(): void;
  /** Also called when the sheet is dismissed. */
  onCancel(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  tone,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  secondaryAction,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const isLandscape = useIsLandscape();
  const iconColor = tone === 'neutral' ? accent : colors[tone];
  const confirmVariant = tone === 'danger' ? 'danger' : 'primary';
  return (
    <Sheet isOpen={isOpen} onClose={onCancel}>
      <SheetSection>
        <View style={styles.summary}>
          {!isLandscape && (
            <View style={styles.icon}>
              <IconTile icon={icon} size={64} color={iconColor} />
            </View>
          )}
          <Text variant="title" role="heading" isCentered>
            {title}
          </Text>
          <Text variant="paragraph" color={colors.textMuted} isCentered>
            {message}
          </Text>
        </View>
        {children}
        <ButtonRow
          isLarge
          left={{
            label: cancelLabel ?? t('common.cancel'),
            variant: 'secondary',
            onPress: onCancel,
            ...secondaryAction,
          }}
          right={{ label: confirmLabel, variant: confirmVariant, onPress: onConfirm }}
        />
      </SheetSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  icon: { alignSelf: 'center', marginTop: spacing.md, marginBottom: spacing.sm },
});
