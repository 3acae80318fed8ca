import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { emulateFontScale } from './emulateFontScale';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FakeAudibleEngine } from './fakes/FakeAudibleEngine';
import { FakeBrowserFileStore } from './fakes/FakeBrowserFileStore';
import { FakeDatabaseFile } from './fakes/FakeDatabaseFile';
import { loadDatabaseBytes, loadFiles, savePreviewData } from './previewStorage';
import { addSampleLyrics } from './samples/addSampleLyrics';
import { addSampleTracks } from './samples/addSampleTracks';
import { App } from '../src/App';
import type { Stores } from '../src/store/createStores';
import { createStartupStore } from '../src/store/startupStore';
import './preview.css';

declare global {
  interface Window {
    /** For scripting the preview from the browser console and from e2e/. */
    ampdeck: { services: FakeServices; stores?: Stores };
    /** If defined before the bundle loads, it can script the fakes ahead of startup. */
    configureServices?(services: FakeServices): void;
  }
}

// The bottom sheet's text input calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale !== null) emulateFontScale(Number(fontScale));

const services = createFakeServices({
  audioEngine: new FakeAudibleEngine(),
  databaseFile: new FakeDatabaseFile(loadDatabaseBytes()),
  fileStore: new FakeBrowserFileStore(),
});
services.appHost.languageTags = [...navigator.languages];
addSampleTracks(services.mediaLibrary);
addSampleLyrics(services);
loadFiles(services);
window.configureServices?.(services);

window.addEventListener('pagehide', () => {
  // This event precedes visibilitychange, which would store the playback position too late.
  services.appHost.setForeground(false);
  savePreviewData(services);
});
window.addEventListener('keyup', ({ key }) => key === 'Escape' && services.appHost.pressBack());
document.addEventListener('visibilitychange', () =>
  services.appHost.setForeground(!document.hidden),
);

const startup = createStartupStore(services);
window.ampdeck = { services };
startup.subscribe(({ result }) => {
  if (result.status === 'ready') window.ampdeck.stores = result.stores;
});

registerRootComponent(() => createElement(App, { startup }));
