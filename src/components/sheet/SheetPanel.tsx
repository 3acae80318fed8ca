import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { colors, durationsMs, radii, sizes, spacing } from '../../theme/tokens';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Text } from '../Text';

const SLIDE_ANIMATION = { duration: durationsMs.transition, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  children: ReactNode;
}

// The library's own background and handle carry untranslated accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { sheetBackground } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: sheetBackground }]} />;
}

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

export function SheetPanel({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  // The index moves from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    // On opening too, because the keyboard of a screen's search field would cover the sheet.
    Keyboard.dismiss();
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-hidden={!isOpen}
      // Android would flatten this view only while open, and reparent its children on closing.
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        maxDynamicContentSize={height - insets.top - sizes.touchTarget}
        containerStyle={{ marginHorizontal: Math.max(width - sizes.maxContentWidth, 0) / 2 }}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          {title !== undefined && (
            <Text variant="section" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          )}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
      <DoubleTapGuard key={String(isOpen)} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  title: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.md },
});
