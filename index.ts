import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createStartupStore } from './src/store/startupStore';

void SplashScreen.preventAutoHideAsync();

const startup = createStartupStore(createDeviceServices());

registerRootComponent(() => createElement(App, { startup, onReady: SplashScreen.hide }));
