import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { LibraryStackParams } from './routes';
import { LibraryScreen } from '../screens/library/LibraryScreen';

const Stack = createNativeStackNavigator<LibraryStackParams>();

export function LibraryNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="LibraryHome" component={LibraryScreen} />
    </Stack.Navigator>
  );
}
