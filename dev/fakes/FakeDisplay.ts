import type { Display } from '../../src/services/display';

export class FakeDisplay implements Display {
  isKeptAwake = false;

  keepAwake(): () => void {
    this.isKeptAwake = true;
    return () => {
      this.isKeptAwake = false;
    };
  }
}
