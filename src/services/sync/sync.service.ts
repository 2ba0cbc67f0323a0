import { isHealthy } from '../api/endpoints/health.api';
import { openJobCache } from '../jobs/jobCache.service';
import { withChanges } from '../jobs/overlay';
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
  const queue = openQueue(
    storage.shelf('work', 'queue', storedEntrySchema),
    Object.values(kinds),
    cache.get,
  );
  const lastRejection = cell<{ title: string; problem: string } | null>(null);
  const listeners: { kind: string; listener: DeliveryListener }[] = [];
  const inTurn = oneAtATime();

  const jobs = derive([cache.jobs, queue.entries], () =>
    withChanges(
      cache.jobs.get(),
      queue.entries
        .get()
        .filter(entry => entry.state !== 'rejected')
        .map(entry => entry.change),
    ),
  );

  const sender = createSender({
    queue,
    clock,
    report,
    delivery: { send: line.send, files: device.files },
    isSignedIn: line.isSignedIn,
    isHealthy: () => isHealthy(client.send),
    async onDelivered(change, reply) {
      await cache.absorb(change);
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

  return {
    cache,
    queue,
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
        const entries = changes.map(change => {
          const refusal = change.refuse?.(jobs.get());
          if (refusal) {
            throw refusal;
          }
          const job = change.jobId ? cache.get(change.jobId) : undefined;
          return {
            change,
            savedAt,
            jobLabel: job && `${job.reference} · ${job.customer.postcode}`,
          };
        });
        await queue.add(entries);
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
