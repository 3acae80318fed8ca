import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { DIAL_SIZE } from './dialLayout';

const VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;

/** A drawing in dial coordinates. */
export function DialLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg
      width={DIAL_SIZE}
      height={DIAL_SIZE}
      viewBox={VIEW_BOX}
      fill="none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
