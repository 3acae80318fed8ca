import type { IconName } from './Icon';
import type { OutputRoute } from '../domain/sound/output';

export const ROUTE_ICONS: Record<OutputRoute, IconName> = {
  speaker: 'phone-portrait-outline',
  wired: 'headset-outline',
  earbuds: 'ear-outline',
  bluetooth: 'bluetooth-outline',
};
