import type {Emitter} from './emitter';

/** Keeps the latest event that had no listener, and delivers it once to the next subscriber. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvents: Event[] = [];
  return {
    emit(event) {
      bufferedEvents = listeners.size === 0 ? [event] : [];
      [...listeners].forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
