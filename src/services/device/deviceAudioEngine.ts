import { createCommandQueue } from './player/commandQueue';
import { createPlayerEffects } from './player/playerEffects';
import { createPlayerVolume } from './player/playerVolume';
import { observeRemoteCommands } from './player/remoteCommands';
import { createTransport } from './player/transport';
import type { RouteTracker } from './routeTracker';
import PlayerEffectsModule from '../../../modules/ampdeck-audio/src/PlayerEffectsModule';
import type { AudioEngine } from '../audioEngine';

export function createDeviceAudioEngine(routeTracker: RouteTracker): AudioEngine {
  const enqueueCommand = createCommandQueue();
  const volume = createPlayerVolume(enqueueCommand);
  const effects = createPlayerEffects(enqueueCommand, volume, routeTracker);

  async function prepareOutput(): Promise<void> {
    await effects.flushChanges();
    await volume.writeVolume();
  }

  return {
    ...createTransport(enqueueCommand, prepareOutput),
    ...effects.setters,
    setFade: (level, rampMs) => void enqueueCommand(() => volume.rampFade(level, rampMs)),
    getOutputDevice: () => routeTracker.getRoute().device,
    onRoute: (listener) => routeTracker.onRoute(({ device }) => listener(device)),
    onRemoteCommand: observeRemoteCommands(),
    onSpectrum(listener) {
      const subscription = PlayerEffectsModule.addListener('onSpectrum', listener);
      return () => subscription.remove();
    },
  };
}
