import { emptyVisit, enforce, postcodeText } from '@fluebook/contract';
import { isAfter, subDays } from 'date-fns';
import { isHealthy } from '../api/endpoints/health.api';
import { openJobCache } from '../jobs/jobCache.service';
import { jobsWith, visitsWith } from '../jobs/overlay';
import { openVisitCache } from '../jobs/visitCache.service';
import { cell, derive } from '../observable';
import { oneAtATime } from '../timing';
import type { WorkTools } from '../workTools';
import type { Change, ChangeKind, Seen } from './change';
import * as kinds from './changes';
import { storedEntrySchema, type QueueEntry } from './entry';
import { openQueue } from './queue.service';
import { createSender } from './sender.service';

/** `held` is waiting for a change that has failed or been rejected. */
export type Standing = QueueEntry['state'] | 'held';

export interface UnsentChange extends QueueEntry {
  standing: Standing;
}

export const needsAttention = ({ standing }: UnsentChange) =>
  standing === 'failed' || standing === 'rejected';

const listed = new WeakMap<QueueEntry, UnsentChange>();

/** The same object for as long as nothing about it changes. */
function withStanding(entry: QueueEntry, standing: Standing): UnsentChange {
  let unsent = listed.get(entry);
  if (unsent?.standing !== standing) {
    unsent = { ...entry, standing };
    listed.set(entry, unsent);
  }
  return unsent;
}

type DeliveryListener = (change: Change, reply: unknown) => Promise<void>;

/** The one path that a change takes, online or not: rule, disk, screen, server. */
export function openSync({
  storage,
  line,
  clock,
  device,
  client,
  serverTime,
  report,
}: WorkTools) {
  const cache = openJobCache(storage, line, clock, prefetchVisits);
  const visitCache = openVisitCache(storage, line);
  const shelf = storage.shelf('work', 'queue', storedEntrySchema);
  const queue = openQueue(shelf, Object.values(kinds), jobId => ({
    job: cache.get(jobId),
    visit: visitCache.get(jobId),
  }));
  const revived = new Set(queue.entries.get().map(({ change }) => change.key));
  const lastRejection = cell<{ title: string; problem: string } | null>(null);
  const listeners: { kind: string; listener: DeliveryListener }[] = [];
  const inTurn = oneAtATime();

  const inEffect = derive([queue.entries], () =>
    queue.entries
      .get()
      .filter(
        ({ state, change }) => state !== 'rejected' || change.showsIfRejected,
      )
      .map(entry => entry.change),
  );
  const jobs = derive([cache.jobs, inEffect], () =>
    jobsWith(cache.jobs.get(), inEffect.get()),
  );
  const visits = derive([visitCache.visits, inEffect], () =>
    visitsWith(visitCache.visits.get(), inEffect.get()),
  );
  const visitOf = (jobId: string) => visits.get().get(jobId) ?? emptyVisit;

  const seenAfter = (unsaved: Change[]): Seen => ({
    jobs: () => jobsWith(jobs.get(), unsaved),
    visitOf: jobId =>
      visitsWith(visits.get(), unsaved).get(jobId) ?? emptyVisit,
  });

  /** A visit begun on another phone, or before a sign-out, must be here when the signal isn't. */
  function prefetchVisits() {
    const yesterday = subDays(serverTime(), 1);
    for (const { id, status, closedAt } of cache.jobs.get().values()) {
      const mayNeedRecord =
        status === 'completed' &&
        isAfter(closedAt ?? 0, yesterday) &&
        !visitCache.visits.get().has(id);
      if (status === 'on_site' || mayNeedRecord) {
        visitCache.prefetch(id);
      }
    }
  }

  function labelOf(jobId = '') {
    const job = cache.get(jobId);
    return job && `${job.reference} · ${postcodeText(job.customer.postcode)}`;
  }

  const sender = createSender({
    queue,
    clock,
    report,
    delivery: { send: line.send, files: device.files },
    isSignedIn: line.isSignedIn,
    isHealthy: () => isHealthy(client.send),
    async onDelivered(change, reply) {
      await Promise.all([
        cache.absorb(change),
        visitCache.absorb(change, reply),
      ]);
      for (const { listener } of listeners.filter(
        ({ kind }) => kind === change.kind,
      )) {
        await listener(change, reply);
      }
    },
    onRejected({ title }, problem) {
      lastRejection.set({ title, problem });
      cache.refresh();
    },
  });

  const stopWatching = client.online.subscribe(() => {
    if (client.online.get()) {
      sender.wake();
      if (!cache.isRefreshing()) {
        cache.refresh();
      }
    }
  });

  // News of a job or its visit may free a change that was held up.
  visitCache.visits.subscribe(sender.drain);
  cache.jobs.subscribe(() => {
    sender.drain();
    visitCache.keepOnly(cache.get);
    prefetchVisits();
  });

  return {
    cache,
    queue,
    /** The keys of changes left on disk for a release that can read them. */
    unreadableKeys: shelf.foundIds.filter(key => !revived.has(key)),
    labelOf,
    visits,
    visitOf,
    refreshVisit: visitCache.refresh,
    /** The jobs as the engineer sees them: the cache with the queue laid over it. */
    jobs,
    lastRejection,

    /** By key, in sending order. */
    changes: derive(
      [queue.entries, cache.jobs, visitCache.visits],
      (): ReadonlyMap<string, UnsentChange> => {
        const held = queue.held();
        const byKey = new Map<string, UnsentChange>();
        for (const entry of queue.entries.get()) {
          byKey.set(
            entry.change.key,
            withStanding(entry, held.has(entry) ? 'held' : entry.state),
          );
        }
        return byKey;
      },
    ),

    /** Resolves once the changes are on disk. Rejects, saving none, with a message fit to show. */
    save: (...changes: Change[]) =>
      inTurn(async () => {
        const savedAt = serverTime().toISOString();
        changes.forEach((change, index) =>
          enforce(change.refuse?.(seenAfter(changes.slice(0, index)))),
        );
        await queue.add(
          changes.map(change => ({
            change,
            savedAt,
            jobLabel: labelOf(change.jobId),
          })),
        );
      }),

    /** The listener finishes before the change leaves the queue, and may hear of it twice. */
    onDelivered({ kind }: ChangeKind, listener: DeliveryListener) {
      listeners.push({ kind, listener });
    },

    resume() {
      sender.wake();
      return cache.refresh();
    },

    stop() {
      stopWatching();
      sender.stop();
      cache.stop();
    },
  };
}

export type Sync = ReturnType<typeof openSync>;
