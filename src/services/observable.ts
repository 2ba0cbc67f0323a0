import type { Unsubscribe } from './device';

/** A value that changes. `get` gives the same object until it does. */
export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): Unsubscribe;
}

export function cell<T>(initial: T): Observable<T> & { set(value: T): void } {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (value !== current) {
        current = value;
        [...listeners].forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Computed when it is read, and only if a source has changed since. */
export function derive<T>(
  sources: Observable<unknown>[],
  compute: () => T,
): Observable<T> {
  let last: { inputs: unknown[]; value: T } | undefined;
  return {
    get() {
      const inputs = sources.map(source => source.get());
      if (!last?.inputs.every((input, index) => input === inputs[index])) {
        last = { inputs, value: compute() };
      }
      return last.value;
    },
    subscribe(listener) {
      const subscriptions = sources.map(source => source.subscribe(listener));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
