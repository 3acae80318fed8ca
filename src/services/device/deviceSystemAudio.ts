import SystemLevelsModule from '../../../modules/ampdeck-audio/src/SystemLevelsModule';
import type { SystemLevels } from '../../domain/sound/systemLevels';
import type { SystemAudio } from '../systemAudio';

function getLevels(): SystemLevels {
  return {
    media: SystemLevelsModule.getLevel('media'),
    ringtone: SystemLevelsModule.getLevel('ringtone'),
    alarm: SystemLevelsModule.getLevel('alarm'),
    notification: SystemLevelsModule.getLevel('notification'),
  };
}

export const deviceSystemAudio: SystemAudio = {
  getLevels,
  setLevel(stream, index) {
    const previousIndex = SystemLevelsModule.getLevel(stream).index;
    if (index === previousIndex) return 'applied';
    if (!SystemLevelsModule.setIndex(stream, index)) return 'refused';
    // Under Do Not Disturb, Android may also ignore the change without an error.
    return SystemLevelsModule.getLevel(stream).index === previousIndex ? 'refused' : 'applied';
  },
  onLevels(listener) {
    const subscription = SystemLevelsModule.addListener('onSettingsChange', () =>
      listener(getLevels()),
    );
    return () => subscription.remove();
  },
};
