import type { Unsubscribe } from './subscription';
import type { SystemLevels, SystemStream } from '../domain/sound/systemLevels';

/** Android's volume streams. */
export interface SystemAudio {
  getLevels(): SystemLevels;
  /** Returns 'refused' when Do Not Disturb blocks the change. Linked streams may change too. */
  setLevel(stream: SystemStream, index: number): 'applied' | 'refused';
  /** Reports changes from the hardware keys and from system settings. */
  onLevels(listener: (levels: SystemLevels) => void): Unsubscribe;
}
