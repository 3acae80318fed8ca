import type { Unsubscribe } from './subscription';
import type { AccelerationSample } from '../domain/party/shake';

export interface Accelerometer {
  /** The sensor runs only while it has a listener. A phone without one reports no samples. */
  onSample(listener: (sample: AccelerationSample) => void): Unsubscribe;
}
