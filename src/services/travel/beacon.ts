import { metresBetween, sharingRules, type Point } from '@fluebook/contract';
import type { Unsubscribe } from '../device';
import type { Observable } from '../observable';
import type { Clock } from '../timing';

/**
 * Posts the position every 15 seconds or 50 m, whichever comes first. Nothing
 * is queued: there is one request at a time, and it takes the newest fix.
 */
export function startBeacon(
  position: Observable<Point | null>,
  clock: Clock,
  post: (fix: Point) => Promise<void>,
): Unsubscribe {
  /** The last fix posted, until its 15 seconds are up. */
  let recent: Point | undefined;
  let busy = false;
  let stopped = false;
  let cancelTimer = () => {};

  async function postIfDue() {
    const fix = position.get();
    if (
      stopped ||
      busy ||
      !fix ||
      (recent && metresBetween(recent, fix) < sharingRules.positionEveryMetres)
    ) {
      return;
    }
    recent = fix;
    cancelTimer();
    cancelTimer = clock.after(sharingRules.positionEveryMs, () => {
      recent = undefined;
      postIfDue();
    });
    busy = true;
    await post(fix);
    busy = false;
    postIfDue();
  }

  const unsubscribe = position.subscribe(postIfDue);
  postIfDue();

  return () => {
    stopped = true;
    unsubscribe();
    cancelTimer();
  };
}
