import { advanceDeckMotion, RUN_DOWN_MS, STOPPED_MOTION } from './deckMotion';
import { SILENT_FRAME } from '../../domain/sound/spectrum';

const RUNNING_MOTION = { ...STOPPED_MOTION, speed: 1, takeUpSpoolDegrees: 0 };
const FULL_BANDS = SILENT_FRAME.bands.map(() => 1);

function simulateMotion(motion, durationMs, options = {}) {
  const {
    isPlaying = true,
    progress = motion.progress,
    bands = SILENT_FRAME.bands,
    frameMs = 10,
  } = options;
  let result = motion;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += frameMs) {
    result = advanceDeckMotion(result, { isPlaying, progress }, bands, frameMs);
  }
  return result;
}

test.each([8, 16, 40])('the disc turns at 33⅓ rpm with %d ms frames', (frameMs) => {
  const { discDegrees } = simulateMotion(RUNNING_MOTION, 60_000, { frameMs });
  expect(discDegrees / 360).toBeCloseTo(100 / 3);
});

test('the motor spins up gradually', () => {
  expect(simulateMotion(STOPPED_MOTION, 350).speed).toBeCloseTo(0.5);
});

test('the disc keeps turning during the run-down', () => {
  const { discDegrees } = simulateMotion(RUNNING_MOTION, RUN_DOWN_MS, { isPlaying: false });
  expect(discDegrees).toBeGreaterThan(90);
});

test('the motor has stopped after the run-down', () => {
  expect(simulateMotion(RUNNING_MOTION, RUN_DOWN_MS, { isPlaying: false }).speed).toBeCloseTo(0);
});

test('progress moves gradually after a seek', () => {
  expect(simulateMotion(RUNNING_MOTION, 120, { progress: 1 }).progress).toBeCloseTo(0.5, 1);
});

test('a bar rises by over 90% in 60 ms', () => {
  expect(simulateMotion(RUNNING_MOTION, 60, { bands: FULL_BANDS }).bands[0]).toBeGreaterThan(0.9);
});

test('a bar falls by under 30% in 60 ms', () => {
  expect(simulateMotion({ ...RUNNING_MOTION, bands: FULL_BANDS }, 60).bands[0]).toBeGreaterThan(
    0.7,
  );
});

test.each([
  [0.1, 'takeUpSpoolDegrees', 'supplySpoolDegrees'],
  [0.9, 'supplySpoolDegrees', 'takeUpSpoolDegrees'],
])('at progress %d the emptier spool turns faster', (progress, emptierKey, fullerKey) => {
  const motion = simulateMotion({ ...RUNNING_MOTION, progress }, 1000);
  expect(motion[emptierKey]).toBeGreaterThan(motion[fullerKey]);
});
