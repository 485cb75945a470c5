import type { Unsubscribe } from '../../src/services/services';

/** Stands in for `NetworkMonitor` (connected) and `AppLifecycle` (in the foreground). */
export interface ControlledSignal {
  get(): boolean;
  set(value: boolean): void;
  /** Calls `listener` with the current value at once, then on every `set`. */
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export function createControlledSignal(initialValue = true): ControlledSignal {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
  };
}
