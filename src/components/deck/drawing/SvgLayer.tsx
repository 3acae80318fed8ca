import type { ComponentProps, ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { type Bounds, getBoundsStyle, resolveBounds } from './geometry';

interface SvgLayerProps extends Bounds {
  style?: ComponentProps<typeof Animated.View>['style'];
  /** SVG elements in deck units, with the origin at `center`. */
  children: ReactNode;
}

/**
 * A drawing that is rasterized once and moved by an animated `style`. Android allocates a bitmap of
 * the layer's size, so the bounds should be tight.
 */
export function SvgLayer({ style, children, ...bounds }: SvgLayerProps): ReactNode {
  const { width, height } = resolveBounds(bounds);
  const viewBox = `${-width / 2} ${-height / 2} ${width} ${height}`;
  return (
    <Animated.View style={[getBoundsStyle(bounds), style]}>
      <Svg width="100%" height="100%" viewBox={viewBox} fill="none">
        {children}
      </Svg>
    </Animated.View>
  );
}
