export const SPEAKER = { type: 'speaker', name: 'Phone' } as const;
export const WIRED_HEADSET = { type: 'wired', name: 'Headset' } as const;
export const BLUETOOTH_DEVICE = { type: 'bluetooth', name: "Kitchen's Box" } as const;
export const HEARING_AID = { type: 'hearingAid', name: 'Aid' } as const;
