import { setImmediate as settle } from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Time that passes only when a test says so. */
export function createVirtualClock(start = '2027-03-09T09:00:00Z') {
  let now = Date.parse(start);
  const timers = new Set();
  const earliest = () =>
    [...timers].reduce(
      (first, timer) => (timer.at < first.at ? timer : first),
      { at: Infinity },
    );

  const clock = {
    now: () => now,

    after(ms, run) {
      const timer = { at: now + ms, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    async pass(ms = 0) {
      const end = now + ms;
      await settle();
      for (let timer = earliest(); timer.at <= end; timer = earliest()) {
        timers.delete(timer);
        now = Math.max(now, timer.at);
        timer.run();
        await settle();
      }
      now = end;
    },

    /** Lets as much time pass as the promise needs. */
    async finish(promise) {
      let done = false;
      Promise.allSettled([promise]).then(() => (done = true));
      const deadline = now + HOUR;
      await settle();
      while (!done) {
        if (earliest().at > deadline) {
          throw new Error('It never finished');
        }
        await clock.pass(earliest().at - now);
      }
      return promise;
    },
  };
  return clock;
}
