import type { EnqueueCommand } from './commandQueue';
import type { PlayerVolume } from './playerVolume';
import PlayerEffectsModule from '../../../../modules/ampdeck-audio/src/PlayerEffectsModule';
import {
  computeEffectParameters,
  type EffectParameters,
} from '../../../domain/sound/effectParameters';
import { FLAT_EQUALIZER } from '../../../domain/sound/equalizer';
import type { AudioEngine } from '../../audioEngine';
import type { RouteTracker } from '../routeTracker';

interface EffectRequest extends EffectParameters {
  rampMs: number;
  routeRevision: number;
}

interface PlayerEffects {
  setters: Pick<AudioEngine, 'setGain' | 'setBands' | 'setBass' | 'setVirtualizer'>;
  /** Applies the setters' pending changes together. Call it from a queued command. */
  flushChanges(): Promise<void>;
}

function createNeutralRequest(gain: number, routeRevision: number): EffectRequest {
  const parameters = computeEffectParameters({ gain, equalizer: FLAT_EQUALIZER, maxGain: null });
  return { ...parameters, rampMs: 0, routeRevision };
}

export function createPlayerEffects(
  enqueueCommand: EnqueueCommand,
  volume: PlayerVolume,
  routeTracker: RouteTracker,
): PlayerEffects {
  let latestRequest = createNeutralRequest(1, routeTracker.getRoute().revision);
  let appliedRequest: EffectRequest | null = null;

  /**
   * Volume falls before the chain changes and rises after it. Natively, PlayoutGuard lowers it
   * further for as long as audio with a higher chain gain is still buffered.
   */
  async function flushChanges(): Promise<void> {
    const request = latestRequest;
    if (request === appliedRequest) return;
    const { rampMs, routeRevision, ...parameters } = request;
    const volumeGain = Math.min(parameters.gain, 1);
    await volume.limitGain(volumeGain);
    PlayerEffectsModule.setParameters(parameters, rampMs, routeRevision);
    await volume.rampGain(volumeGain, rampMs);
    appliedRequest = request;
  }

  function updateRequest(changes: Partial<EffectRequest>): void {
    latestRequest = { ...latestRequest, ...changes };
    void enqueueCommand(flushChanges);
  }

  routeTracker.onRoute(({ revision }) => {
    updateRequest(createNeutralRequest(Math.min(latestRequest.gain, 1), revision));
  });

  return {
    flushChanges,
    setters: {
      setGain: updateRequest,
      setBands: (bands) => updateRequest({ bands: [...bands] }),
      setBass: (bass) => updateRequest({ bass }),
      setVirtualizer: (virtualizer) => updateRequest({ virtualizer }),
    },
  };
}
