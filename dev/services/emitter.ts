export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    subscribe(listener: (event: Event) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns what the listeners returned. */
    emit: (event: Event) => [...listeners].map(listener => listener(event)),
  };
}
