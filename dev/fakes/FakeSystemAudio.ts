import type { SystemLevels, SystemStream } from '../../src/domain/sound/systemLevels';
import { createEmitter } from '../../src/services/emitter';
import type { SystemAudio } from '../../src/services/systemAudio';

export class FakeSystemAudio implements SystemAudio {
  isDoNotDisturbOn = false;

  private levels: SystemLevels = {
    media: { index: 15, minIndex: 0, maxIndex: 15 },
    ringtone: { index: 4, minIndex: 0, maxIndex: 7 },
    alarm: { index: 6, minIndex: 1, maxIndex: 7 },
    notification: { index: 3, minIndex: 0, maxIndex: 7 },
  };

  private readonly levelsEvent = createEmitter<SystemLevels>();
  onLevels = this.levelsEvent.subscribe;

  getLevels(): SystemLevels {
    return this.levels;
  }

  setLevel(stream: SystemStream, index: number): 'applied' | 'refused' {
    const isRingerStream = stream === 'ringtone' || stream === 'notification';
    if (this.isDoNotDisturbOn && isRingerStream) return 'refused';
    this.levels = { ...this.levels, [stream]: { ...this.levels[stream], index } };
    return 'applied';
  }

  /** Scripts a change from the hardware keys. */
  changeLevel(stream: SystemStream, index: number): void {
    this.setLevel(stream, index);
    this.levelsEvent.emit(this.levels);
  }
}
