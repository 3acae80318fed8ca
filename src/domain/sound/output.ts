/** 'bluetooth' is a Bluetooth speaker; every other Bluetooth device is 'earbuds'. */
export const OUTPUT_ROUTES = ['speaker', 'wired', 'earbuds', 'bluetooth'] as const;
export type OutputRoute = (typeof OUTPUT_ROUTES)[number];

/** The device that Android plays media on. USB audio is 'wired'. */
export interface OutputDevice {
  type: 'speaker' | 'wired' | 'bluetooth' | 'hearingAid';
  name: string;
}

/** Android does not distinguish Bluetooth speakers from earbuds, so the user marks speakers. */
export function resolveRoute(
  device: OutputDevice,
  bluetoothSpeakerNames: readonly string[],
): OutputRoute {
  switch (device.type) {
    case 'bluetooth':
      return bluetoothSpeakerNames.includes(device.name) ? 'bluetooth' : 'earbuds';
    case 'hearingAid':
      return 'earbuds';
    default:
      return device.type;
  }
}

export function isEarphoneRoute(route: OutputRoute): boolean {
  return route === 'wired' || route === 'earbuds';
}
