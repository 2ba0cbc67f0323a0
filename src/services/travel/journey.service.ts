import {
  approximateRoute,
  sharingRules,
  type Job,
  type Point,
  type Route,
} from '@fluebook/contract';
import { postRoute } from '../api/endpoints/travel.api';
import type { Unsubscribe } from '../device';
import { cell, derive } from '../observable';
import type { Sync } from '../sync/sync.service';
import type { WorkTools } from '../workTools';

/** Where the engineer is and, while they travel, the way to the job. */
export function openJourney({ device, clock, line }: WorkTools, sync: Sync) {
  const job = derive([sync.jobs], () =>
    [...sync.jobs.get().values()].find(({ status }) => status === 'travelling'),
  );
  const position = cell<Point | null>(null);
  const estimate = cell<{ jobId: string; route: Route } | null>(null);
  const route = derive([estimate, job], () =>
    estimate.get()?.jobId === job.get()?.id ? estimate.get()?.route : undefined,
  );
  let followers = 0;
  let cancelRest: (() => void) | undefined;

  async function reckon({ id: jobId, customer }: Job, from: Point) {
    const straight = approximateRoute(from, customer);
    if (!route.get()) {
      estimate.set({ jobId, route: straight });
    }
    const found = await postRoute(line.send, jobId, from).catch(() => straight);
    if (job.get()?.id === jobId) {
      estimate.set({ jobId, route: found });
    }
  }

  function reckonIfDue(from = position.get()) {
    const to = job.get();
    if (to && from && !(cancelRest && route.get())) {
      cancelRest?.();
      cancelRest = clock.after(sharingRules.estimateEveryMs, () => {
        cancelRest = undefined;
        reckonIfDue();
      });
      reckon(to, from);
    }
  }

  return {
    job,
    position,
    route,

    /** The phone is located only while something follows it. Needs the permission. */
    follow(): Unsubscribe {
      followers++;
      const unwatch = device.locator.watch(fix => {
        // In this order, so that the first position posted has an estimate.
        reckonIfDue(fix);
        position.set(fix);
      });
      return () => {
        unwatch();
        if (--followers === 0) {
          position.set(null);
        }
      };
    },

    stop: () => cancelRest?.(),
  };
}

export type Journey = ReturnType<typeof openJourney>;
