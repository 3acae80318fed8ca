import { BottomSheetTextInput, useBottomSheet } from '@gorhom/bottom-sheet';
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTheme } from '../../hooks/useTheme';
import { applyAlpha, colors, radii, sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { Text } from '../Text';

interface SheetTextFieldProps extends TextInputProps {
  label: string;
  errorMessage: string | null;
}

/** Returns true once the enclosing sheet has finished sliding in. */
function useHasSheetOpened(): boolean {
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() === 0,
    (isOpen) => {
      if (isOpen) scheduleOnRN(setHasOpened, true);
    },
  );
  return hasOpened;
}

/** A labelled input that keeps its sheet above the keyboard. */
export function SheetTextField({
  label,
  errorMessage,
  autoFocus = false,
  ...inputProps
}: SheetTextFieldProps): ReactNode {
  const { accent } = useTheme();
  const isLandscape = useIsLandscape();
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const hasSheetOpened = useHasSheetOpened();

  // Focusing an input that is still off screen would scroll the sheet's container.
  useEffect(() => {
    if (autoFocus && hasSheetOpened) inputRef.current?.focus();
  }, [autoFocus, hasSheetOpened]);

  const borderColor = errorMessage === null ? applyAlpha(accent, 0.5) : colors.danger;
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="medium" color={colors.textMuted} aria-hidden>
        {label}
      </Text>
      <BottomSheetTextInput
        ref={inputRef}
        aria-label={label}
        cursorColor={accent}
        selectionColor={applyAlpha(accent, 0.4)}
        returnKeyType="done"
        // In landscape Android's keyboard is full screen, and would hide `errorMessage`.
        submitBehavior={isLandscape ? 'blurAndSubmit' : 'submit'}
        style={[styles.input, { borderColor }]}
        {...inputProps}
      />
      {errorMessage !== null && (
        <Text variant="label" color={colors.danger} role="alert" accessibilityLiveRegion="polite">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...typography.body,
    minHeight: sizes.largeButton,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
});
