import fc from 'fast-check';

fc.configureGlobal({ seed: 1 });

// Jest has no layout engine and no native views, so the UI libraries get fixed measurements.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 72 }),
  };
});
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The decoder takes Buffer as a sign of Node's full TextDecoder, but Expo installs a UTF-8-only one.
// Loading it without Buffer selects the code that runs on Hermes.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const decoder = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
  return decoder;
});

// A device runs UI-thread jobs in order. In Jest each job is a zero timeout, and fake timers add
// 1 ms to those created while the clock advances, so a later job could run first.
jest.mock('react-native-worklets', () => {
  const worklets = jest.requireActual('react-native-worklets');
  const jobs: (() => void)[] = [];
  return {
    ...worklets,
    scheduleOnUI(worklet, ...args) {
      jobs.push(() => worklet(...args));
      worklets.scheduleOnUI(() => jobs.splice(0).forEach((job) => job()));
    },
  };
});
