import { isStrobeFlashing } from '../../domain/party/strobe';
import { usePartyStore } from '../../hooks/useStores';

export function useIsStrobeFlashing(): boolean {
  return usePartyStore((state) => isStrobeFlashing(state.strobe));
}
