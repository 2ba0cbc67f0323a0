import { emptyVisit, enforce, postcodeText } from '@fluebook/contract';
import { isHealthy } from '../api/endpoints/health.api';
import { openJobCache } from '../jobs/jobCache.service';
import { jobsWith, visitsWith } from '../jobs/overlay';
import { openVisitCache } from '../jobs/visitCache.service';
import { cell, derive } from '../observable';
import { oneAtATime } from '../timing';
import type { WorkTools } from '../workTools';
import type { Change, ChangeKind } from './change';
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
  const cache = openJobCache(storage, line, clock);
  const visitCache = openVisitCache(storage, line);
  const queue = openQueue(
    storage.shelf('work', 'queue', storedEntrySchema),
    Object.values(kinds),
    jobId => ({ job: cache.get(jobId), visit: visitCache.get(jobId) }),
  );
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

  cache.jobs.subscribe(() => {
    // What the office did may have freed a change that was held up.
    sender.drain();
    visitCache.keepOnly(cache.get);
    // A visit begun on another phone, or before a sign-out, must be here when the signal isn't.
    const onSite = [...cache.jobs.get().values()].find(
      job => job.status === 'on_site',
    );
    if (onSite && !visits.get().has(onSite.id)) {
      visitCache.refresh(onSite.id).catch(() => {});
    }
  });

  return {
    cache,
    queue,
    labelOf,
    visits,
    visitOf,
    refreshVisit: visitCache.refresh,
    /** The jobs as the engineer sees them: the cache with the queue laid over it. */
    jobs,
    lastRejection,

    /** By key, in sending order. */
    changes: derive(
      [queue.entries, cache.jobs],
      (): ReadonlyMap<string, UnsentChange> => {
        const held = queue.held();
        return new Map(
          queue.entries
            .get()
            .map(entry => [
              entry.change.key,
              { ...entry, standing: held.has(entry) ? 'held' : entry.state },
            ]),
        );
      },
    ),

    /** Resolves once the changes are on disk. Rejects, saving none, with a message fit to show. */
    save: (...changes: Change[]) =>
      inTurn(async () => {
        const savedAt = serverTime().toISOString();
        changes.forEach(change => enforce(change.refuse?.({ jobs, visitOf })));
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
