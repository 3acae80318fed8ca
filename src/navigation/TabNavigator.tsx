import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { LibraryNavigator } from './LibraryNavigator';
import type { TabParams } from './routes';
import { SettingsNavigator } from './SettingsNavigator';
import { TabBar } from './TabBar';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { BoostScreen } from '../screens/boost/BoostScreen';
import { EqualizerScreen } from '../screens/equalizer/EqualizerScreen';
import { PlayerScreen } from '../screens/player/PlayerScreen';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Boost" component={BoostScreen} />
      <Tabs.Screen name="Equalizer" component={EqualizerScreen} />
      <Tabs.Screen name="Library" component={LibraryNavigator} />
      <Tabs.Screen name="Player" component={PlayerScreen} />
      <Tabs.Screen name="Settings" component={SettingsNavigator} />
    </Tabs.Navigator>
  );
}
