import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { LibraryStackParams } from './routes';
import { AlbumScreen } from '../screens/album/AlbumScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PlaylistScreen } from '../screens/playlist/PlaylistScreen';

const Stack = createNativeStackNavigator<LibraryStackParams>();

export function LibraryNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="LibraryHome" component={LibraryScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
    </Stack.Navigator>
  );
}
