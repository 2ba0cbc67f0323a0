import type { Point } from '@fluebook/contract';
import type { Locator } from '../location';
import type { Unsubscribe } from '../signals';
import { askFor, isGranted } from './permissions';
import { watchPosition } from './positionWatch';

/** Listeners share one watch, because the library's ids clash when several overlap. */
export function createLocator(): Locator {
  const watchers = new Set<{ listener(fix: Point | null): void }>();
  let latest: Point | null | undefined;
  let stop: Unsubscribe | undefined;

  function report(fix: Point | null) {
    latest = fix;
    watchers.forEach(({ listener }) => listener(fix));
  }

  return {
    isAllowed: () => isGranted('location'),
    askPermission: () => askFor('location'),

    watch(listener) {
      const watcher = { listener };
      watchers.add(watcher);
      stop ??= watchPosition(report);

      // Deferred, so that a listener can unsubscribe on its first fix.
      const known = latest;
      void Promise.resolve().then(() => {
        if (known !== undefined && known === latest && watchers.has(watcher)) {
          listener(known);
        }
      });

      return () => {
        watchers.delete(watcher);
        if (watchers.size === 0) {
          stop?.();
          stop = undefined;
          latest = undefined;
        }
      };
    },
  };
}
