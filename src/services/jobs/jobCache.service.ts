import { jobSchema, type Job } from '@fluebook/contract';
import { z } from 'zod';
import { getJobs } from '../api/endpoints/jobs.api';
import { messageFor } from '../api/errors';
import { cell, derive } from '../observable';
import type { EngineerLine } from '../session/types';
import type { EngineerStorage } from '../storage/storage.service';
import type { Change } from '../sync/change';
import { backoffMs, oneAtATime, type Clock } from '../timing';
import { jobsWith } from './overlay';

const REFRESH_EVERY_MS = 5 * 60_000;

/** The jobs as the server last had them, without anything that is still queued. */
export function openJobCache(
  storage: EngineerStorage,
  line: EngineerLine,
  clock: Clock,
  onRefreshed: () => void,
) {
  const shelf = storage.shelf('cache', 'jobs', jobSchema);
  const counts = storage.shelf('cache', 'counts', z.number());
  const problem = cell<string | null>(null);
  const inTurn = oneAtATime();

  /** For each request under way, oldest first: what has landed since it was sent. */
  let underWay: Change[][] = [];
  let failures = 0;
  let cancelTimer = () => {};

  async function store(fetched: Job[], landed: Change[]) {
    const jobs = jobsWith(new Map(fetched.map(job => [job.id, job])), landed);
    const changed = [...jobs].filter(
      ([id, job]) => JSON.stringify(job) !== JSON.stringify(shelf.get(id)),
    );
    await shelf.put(Object.fromEntries(changed));
    await counts.put({ jobs: jobs.size });
    await shelf.remove(
      [...shelf.items.get().keys()].filter(id => !jobs.has(id)),
    );
  }

  /** A request's outcome counts only if no later request has been answered. */
  const settle = (landed: Change[], outcome: () => Promise<void>) =>
    inTurn(async () => {
      if (underWay.includes(landed)) {
        await outcome();
        cancelTimer();
        cancelTimer = clock.after(
          failures ? backoffMs(failures) : REFRESH_EVERY_MS,
          refresh,
        );
      }
    });

  /** Never rejects: a failure shows in `problem`, and is tried again by itself. */
  async function refresh(): Promise<void> {
    if (!line.isSignedIn()) {
      return;
    }
    const landed: Change[] = [];
    underWay.push(landed);
    try {
      const { jobs } = await getJobs(line.send);
      await settle(landed, async () => {
        underWay = underWay.slice(underWay.indexOf(landed) + 1);
        await store(jobs, landed);
        failures = 0;
        problem.set(null);
        onRefreshed();
      });
    } catch (error) {
      await settle(landed, async () => {
        underWay = underWay.filter(other => other !== landed);
        failures++;
        problem.set(messageFor(error));
      });
    }
  }

  return {
    jobs: shelf.items,
    get: shelf.get,
    /** False until there is a list to show, even an empty one. */
    loaded: derive(
      [shelf.items, counts.items],
      () => shelf.items.get().size > 0 || counts.get('jobs') === 0,
    ),
    problem,
    refresh,
    isRefreshing: () => underWay.length > 0,

    /** Takes in a change that the server has acknowledged. */
    absorb: (change: Change) =>
      inTurn(async () => {
        underWay.forEach(landed => landed.push(change));
        const job = change.jobId ? shelf.get(change.jobId) : undefined;
        if (job && change.apply) {
          await shelf.put({ [job.id]: change.apply(job) });
        }
      }),

    stop() {
      underWay = [];
      cancelTimer();
    },
  };
}
