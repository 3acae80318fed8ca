import Ionicons from '@expo/vector-icons/Ionicons';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { StoresContext } from './hooks/useStores';
import { AppShell } from './navigation/AppShell';
import { ErrorScreen } from './screens/error/ErrorScreen';
import type { StartupStore } from './store/startupStore';

const FONT_SOURCES = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...Ionicons.font };

interface AppProps {
  startup: StartupStore;
  /** Called when the first screen has rendered. */
  onReady?(): void;
}

export function App({ startup, onReady }: AppProps): ReactNode {
  const { result, retryStartup } = useStore(startup);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = result.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {result.status === 'ready' ? (
          <StoresContext value={result.stores}>
            <AppShell />
          </StoresContext>
        ) : (
          <ErrorScreen cause="databaseError" onRetry={retryStartup} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
