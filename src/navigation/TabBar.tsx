import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniPlayer, RailMiniPlayer } from './MiniPlayer';
import type { TabParams } from './routes';
import { TabButton } from './TabButton';
import { useCurrentTrack } from '../hooks/useCurrentTrack';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useTheme } from '../hooks/useTheme';
import { colors, sizes, spacing } from '../theme/tokens';

const RAIL_WIDTH = 96;

/** The tabs with the mini player: a bottom bar in portrait and a left rail in landscape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { background: backgroundColor } = useTheme();
  const isRail = useIsLandscape();
  const track = useCurrentTrack();
  const showsMiniPlayer = track !== undefined && state.routes[state.index]?.name !== 'Player';

  function selectTab({ key, name }: Route<string>): void {
    // A nested stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParams}
      isSelected={index === state.index}
      isInRail={isRail}
      onPress={() => selectTab(route)}
    />
  ));

  if (isRail) {
    const padding = {
      paddingTop: insets.top,
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
    };
    return (
      <View style={[styles.rail, padding, { backgroundColor }]}>
        <View role="tablist" testID="tabs" style={styles.railTabs}>
          {buttons}
        </View>
        {showsMiniPlayer && <RailMiniPlayer track={track} />}
      </View>
    );
  }
  return (
    <View style={{ backgroundColor, paddingBottom: insets.bottom }}>
      {showsMiniPlayer && <MiniPlayer track={track} onOpen={() => navigation.navigate('Player')} />}
      <View role="tablist" testID="tabs" style={styles.barTabs}>
        {buttons}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  barTabs: {
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  rail: { borderRightWidth: 1, borderColor: colors.outline },
  railTabs: { flex: 1, width: RAIL_WIDTH, padding: spacing.sm },
});
