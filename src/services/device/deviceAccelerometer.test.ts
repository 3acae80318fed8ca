import { Accelerometer } from 'expo-sensors';

import { deviceAccelerometer } from './deviceAccelerometer';

const mockRemove = jest.fn();
jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemove })),
  },
}));

test('a timestamp is converted from seconds to milliseconds', () => {
  const listener = jest.fn();
  deviceAccelerometer.onSample(listener);
  const [emitMeasurement] = Accelerometer.addListener.mock.lastCall;
  emitMeasurement({ x: 0.1, y: 1, z: -0.2, timestamp: 12.5 });
  expect(listener).toHaveBeenCalledWith({ x: 0.1, y: 1, z: -0.2, timestampMs: 12_500 });
});

test('unsubscribing removes the sensor listener', () => {
  const unsubscribe = deviceAccelerometer.onSample(jest.fn());
  unsubscribe();
  expect(mockRemove).toHaveBeenCalledTimes(1);
});
