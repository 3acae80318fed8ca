import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageGlow } from './PageGlow';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useTheme } from '../hooks/useTheme';

interface ScreenProps {
  children: ReactNode;
  /** Lets content, such as a cover image, extend under the status bar. */
  extendsUnderStatusBar?: boolean;
  hasGlow?: boolean;
}

/** The container of every screen: the page glow, and the insets that the tab bar does not cover. */
export function Screen({
  children,
  extendsUnderStatusBar = false,
  hasGlow = true,
}: ScreenProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const margins = {
    marginTop: extendsUnderStatusBar ? 0 : insets.top,
    marginRight: insets.right,
    marginBottom: isInTab && !isLandscape ? 0 : insets.bottom,
    marginLeft: isInTab && isLandscape ? 0 : insets.left,
  };
  return (
    <View style={[styles.fill, { backgroundColor: theme.background }]}>
      {hasGlow && <PageGlow theme={theme} />}
      <View style={[styles.fill, margins]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
