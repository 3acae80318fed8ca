import { EventEmitter } from 'node:events';

function createFakeModule(functions) {
  const emitter = new EventEmitter();
  const fakeModule = {
    emit: (event, payload) => emitter.emit(event, payload),
    listenerCount: (event) => emitter.listenerCount(event),
    addListener(event, listener) {
      emitter.on(event, listener);
      return { remove: () => emitter.off(event, listener) };
    },
  };
  beforeEach(() => {
    emitter.removeAllListeners();
    for (const [name, implementation] of Object.entries(functions)) {
      fakeModule[name] = jest.fn(implementation);
    }
  });
  return fakeModule;
}

/** Stand-ins for the Kotlin modules, by the name that `requireNativeModule` receives. */
export const nativeModules = {
  AmpdeckGlobalEffect: createFakeModule({
    start: async () => true,
    async stop() {},
    async setParameters() {},
    async setNeutral() {},
  }),
  AmpdeckOutputRoute: createFakeModule({
    getRoute: () => ({ device: { type: 'speaker', name: 'Phone' }, revision: 0 }),
  }),
  AmpdeckPlayerEffects: createFakeModule({ setParameters() {} }),
  AmpdeckRingtone: createFakeModule({
    async readPeaks() {},
    async cancelPeaks() {},
    async exportClip() {},
    async setRingtone() {},
  }),
  AmpdeckSystemLevels: createFakeModule({ getLevel() {}, setIndex() {} }),
};

export const WIRED_ROUTE = { device: { type: 'wired', name: 'Headset' }, revision: 1 };

export function emitWiredRoute() {
  nativeModules.AmpdeckOutputRoute.emit('onRouteChange', WIRED_ROUTE);
}

/** @public The bindings call this when a test mocks `expo` with this file. */
export function requireNativeModule(name) {
  return nativeModules[name];
}
