import { createShakeDetector } from './shake';

// A trace maps seconds to an acceleration in g. Gravity is 1 g along y unless the trace sets y.
const computeSine = (frequencyHz, seconds) => Math.sin(2 * Math.PI * frequencyHz * seconds);

function createShakeTrace({
  frequencyHz = 4,
  amplitudeG = 2.5,
  axis = 'x',
  intervals = [[1, 1.8]],
}) {
  return (seconds) => {
    const isShaking = intervals.some(([start, end]) => seconds >= start && seconds < end);
    const gravity = axis === 'y' ? 1 : 0;
    return { [axis]: gravity + (isShaking ? amplitudeG * computeSine(frequencyHz, seconds) : 0) };
  };
}

const OTHER_TRACES = {
  walking: (seconds) => ({
    x: 0.3 * computeSine(1, seconds),
    y: 1 + 0.6 * computeSine(2, seconds),
  }),
  // Free fall alternates with a landing of 3.2 g.
  running: (seconds) => ({ y: Math.max(0, 3.2 * computeSine(2.8, seconds)) }),
  // A 6 g impact that rings at 37 Hz.
  'setting the phone down': (seconds) => ({
    y: seconds < 1 ? 1 : 1 + 6 * Math.exp((1 - seconds) / 0.06) * computeSine(37, seconds),
  }),
  'turning the phone over and over': (seconds) => ({
    y: computeSine(1, seconds + 0.25),
    z: computeSine(1, seconds),
  }),
};

describe.each([25, 45, 100, 200])('at %d samples a second', (sampleRateHz) => {
  function countShakes(getAcceleration) {
    const onShake = jest.fn();
    const addSample = createShakeDetector(onShake);
    for (let seconds = 0; seconds < 10; seconds += 1 / sampleRateHz) {
      addSample({ x: 0, y: 1, z: 0, ...getAcceleration(seconds), timestampMs: seconds * 1000 });
    }
    return onShake.mock.calls.length;
  }

  test.each([
    { frequencyHz: 3, axis: 'x' },
    { frequencyHz: 5, axis: 'y' },
    { frequencyHz: 7, axis: 'z' },
  ])('a $frequencyHz Hz shake along $axis counts once', (options) => {
    expect(countShakes(createShakeTrace(options))).toBe(1);
  });

  test('continuous shaking counts once', () => {
    expect(countShakes(createShakeTrace({ intervals: [[1, 6]] }))).toBe(1);
  });

  test('a second shake within one second is ignored', () => {
    expect(
      countShakes(
        createShakeTrace({
          intervals: [
            [1, 1.5],
            [2, 2.5],
          ],
          frequencyHz: 5,
        }),
      ),
    ).toBe(1);
  });

  test('a second shake after one second counts', () => {
    expect(
      countShakes(
        createShakeTrace({
          intervals: [
            [1, 1.5],
            [2.5, 3],
          ],
          frequencyHz: 5,
        }),
      ),
    ).toBe(2);
  });

  test('running with a swinging arm is not a shake at any phase of the swing', () => {
    const shakeCounts = [0, 0.06, 0.12, 0.18, 0.24, 0.3].map((offsetSeconds) =>
      countShakes((seconds) => ({
        ...OTHER_TRACES.running(seconds),
        x: 1.2 * computeSine(1.4, seconds + offsetSeconds),
      })),
    );
    expect(shakeCounts).toEqual([0, 0, 0, 0, 0, 0]);
  });

  test.each(Object.keys(OTHER_TRACES))('%s is not a shake', (name) => {
    expect(countShakes(OTHER_TRACES[name])).toBe(0);
  });
});
