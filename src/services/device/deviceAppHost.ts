import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';

import type { AppHost } from '../appHost';

export const deviceAppHost: AppHost = {
  isForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  interceptBack(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  openAppSettings: openSettings,
};
