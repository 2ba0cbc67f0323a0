import type { Clock } from '../timing';
import type { Disk } from './disk';

const KEY = 'clock-offset';

/** Smaller differences are the network's delay, and not worth a write. */
const NOISE_MS = 5_000;

/** The phone's clock, corrected by its last known offset from the server's. */
export async function loadServerTime(disk: Disk, clock: Clock) {
  let offset = Number(await disk.read(KEY)) || 0;

  return {
    now: () => new Date(clock.now() + offset),
    observe(serverMs: number) {
      const seen = serverMs - clock.now();
      if (Math.abs(seen - offset) > NOISE_MS) {
        offset = seen;
        disk.write([[KEY, String(offset)]]).catch(() => {});
      }
    },
  };
}
