import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { durationsMs } from '../theme/tokens';

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap cannot press a
 * control that the first tap revealed. Change its key to cover the parent again.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), durationsMs.doubleTap);
    return () => clearTimeout(timeout);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
