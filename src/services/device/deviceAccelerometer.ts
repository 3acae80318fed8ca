import { Accelerometer as AccelerometerSensor } from 'expo-sensors';

import type { Accelerometer } from '../accelerometer';

/** The default of 100 ms is longer than one stroke of a fast shake. */
const SAMPLE_INTERVAL_MS = 20;

export const deviceAccelerometer: Accelerometer = {
  onSample(listener) {
    AccelerometerSensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = AccelerometerSensor.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * 1000 }),
    );
    return () => subscription.remove();
  },
};
