import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../hooks/useTheme';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';

/** Starts dragging the enclosing row of a reorderable list as soon as it is touched. */
export function DragHandle(accessibilityProps: ViewProps): ReactNode {
  const { accent } = useTheme();
  const isDragged = useIsActive();
  const startDrag = useReorderableDrag();
  const isTouched = useSharedValue(false);

  // The touch can end before the JS thread runs this. A drag started then would not be released.
  function startDragIfTouched(): void {
    if (isTouched.get()) startDrag();
  }

  const touch = Gesture.Tap()
    .onBegin(() => {
      isTouched.set(true);
      scheduleOnRN(startDragIfTouched);
    })
    .onFinalize(() => isTouched.set(false));

  return (
    <GestureDetector gesture={touch}>
      <View {...accessibilityProps} style={styles.handle}>
        <Icon name="reorder-two-outline" size={24} color={isDragged ? accent : colors.textMuted} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    marginLeft: spacing.sm,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
