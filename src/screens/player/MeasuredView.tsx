import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, StyleSheet, View } from 'react-native';

interface MeasuredViewProps {
  children(layout: LayoutRectangle): ReactNode;
}

/** Fills the remaining space and renders `children` once its size is known. */
export function MeasuredView({ children }: MeasuredViewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab has no size.
    if (nativeEvent.layout.height > 0) setLayout(nativeEvent.layout);
  }

  return (
    <View testID="measured-view" onLayout={handleLayout} style={styles.fill}>
      {layout && children(layout)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
