import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RootNavigator } from './RootNavigator';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SheetHost } from '../components/sheet/SheetHost';
import { BoostConfirmSheet } from '../components/sound/BoostConfirmSheet';
import { ToastHost } from '../components/ToastHost';
import { useSettingsStore } from '../hooks/useStores';
import { ThemeContext } from '../hooks/useTheme';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { THEMES } from '../theme/themes';

/** The screens with their sheets and toasts. The stores are outside it and survive a render error. */
export function AppShell(): ReactNode {
  const themeName = useSettingsStore((state) => state.theme);
  return (
    <ThemeContext value={THEMES[themeName]}>
      <ErrorBoundary
        renderFallback={(resetError) => <ErrorScreen cause="renderError" onRetry={resetError} />}
      >
        <NavigationContainer theme={DarkTheme}>
          <SheetHost>
            <RootNavigator />
            <BoostConfirmSheet />
          </SheetHost>
        </NavigationContainer>
        <ToastHost />
      </ErrorBoundary>
    </ThemeContext>
  );
}
