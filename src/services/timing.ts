export interface Clock {
  now(): number;
  /** Gives a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const wait = (clock: Clock, ms: number) =>
  new Promise<void>(resolve => clock.after(ms, resolve));

/** One second after the first failure, doubling up to a minute. */
export const backoffMs = (failures: number) =>
  Math.min(1000 * 2 ** (failures - 1), 60_000);

/** Gives a function that runs its tasks one at a time, in the order given. */
export function oneAtATime() {
  let latest: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = latest.then(task);
    latest = result.catch(() => {});
    return result;
  };
}
