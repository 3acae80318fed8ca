import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Size, useLayoutSize } from '../../hooks/useLayoutSize';

interface MeasuredViewProps {
  children(size: Size): ReactNode;
}

/** Fills the remaining space and renders `children` once its size is known. */
export function MeasuredView({ children }: MeasuredViewProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="measured-view" onLayout={handleLayout} style={styles.fill}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
