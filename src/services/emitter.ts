import type { Unsubscribe } from './subscription';

/** The listeners of one event. Both functions are bound, so they can be passed as values. */
interface Emitter<Payload> {
  emit: (payload: Payload) => void;
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
  getListenerCount(): number;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload) => [...listeners].forEach((listener) => listener(payload)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getListenerCount: () => listeners.size,
  };
}
