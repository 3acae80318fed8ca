import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useSettingsStore } from '../hooks/useStores';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PartyScreen } from '../screens/party/PartyScreen';
import { TrackPickerScreen } from '../screens/playlist/TrackPickerScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { TrimmerScreen } from '../screens/trimmer/TrimmerScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const onboardingCompleted = useSettingsStore((state) => state.onboardingCompleted);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboardingCompleted ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Queue" component={QueueScreen} />
          <Stack.Screen name="TrackPicker" component={TrackPickerScreen} />
          <Stack.Screen name="Party" component={PartyScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Trimmer" component={TrimmerScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
