import { parseRenderArgs } from './parseRenderArgs';
import { FLAT_EQUALIZER } from '../../src/domain/sound/equalizer';

function parseSettings(...options) {
  return parseRenderArgs(['in.wav', 'out.wav', ...options]).settings;
}

describe('parseRenderArgs', () => {
  it('defaults to neutral settings', () => {
    expect(parseSettings()).toEqual({ gain: 1, equalizer: FLAT_EQUALIZER, maxGain: null });
  });

  it('reads the boost and equalizer options', () => {
    expect(
      parseSettings('--boost=200', '--bands=-5,3,-1,3.5,5', '--bass=20', '--virtualizer=30'),
    ).toEqual({
      gain: 2,
      equalizer: { gainsDb: [-5, 3, -1, 3.5, 5], bass: 20, virtualizer: 30 },
      maxGain: null,
    });
  });

  it('lowers the boost to the hearing limit', () => {
    expect(parseSettings('--boost=200', '--hearing-limit=85')).toMatchObject({
      gain: 0.85,
      maxGain: 0.85,
    });
  });

  it.each([
    ['--boost=201', '--boost must be a number from 0 to 200'],
    ['--boost=', '--boost must be a number'],
    ['--bass=loud', '--bass must be a number'],
    ['--bands=1,2,3', '--bands must have 5 gains'],
    ['--bands=0,0,16,0,0', '--bands must be a number from -15 to 15'],
    ['--hearing-limit=59', '--hearing-limit must be a number from 60 to 100'],
    ['--treble=1', "Unknown option '--treble'"],
    ['third.wav', 'Usage:'],
  ])('rejects %s', (option, message) => {
    expect(() => parseSettings(option)).toThrow(message);
  });
});
