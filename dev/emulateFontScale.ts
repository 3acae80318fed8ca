import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Stands in for Android's font size setting, which react-native-web ignores. It scales linearly,
 * which is the worst case: from Android 14 on, large text grows less than `fontScale`.
 */
export function emulateFontScale(fontScale: number): void {
  // In react-native-web both are forwardRef objects, but their types declare classes.
  const components = [Text, TextInput] as unknown as {
    render: ForwardRefRenderFunction<unknown, TextProps>;
  }[];
  for (const component of components) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  function setWindowFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
}
