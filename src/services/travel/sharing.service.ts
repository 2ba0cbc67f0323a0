import {
  newTrackingSchema,
  sharingRules,
  type Point,
} from '@fluebook/contract';
import { v4 as newId } from 'uuid';
import { z } from 'zod';
import type { Send } from '../api/client';
import { patchTracking, postTracking } from '../api/endpoints/travel.api';
import { isRejection } from '../api/errors';
import type { Unsubscribe } from '../device';
import { cell, derive } from '../observable';
import { stopSharingChange } from '../sync/changes';
import type { Sync } from '../sync/sync.service';
import type { WorkTools } from '../workTools';
import { startBeacon } from './beacon';
import type { Journey } from './journey.service';

const KEY = 'current';
const LINK_RETRY_MS = 5_000;

const shareSchema = newTrackingSchema.extend({
  endsAt: z.number(),
  url: z.string().optional(),
});
type Share = z.infer<typeof shareSchema>;

/** The customer sees the engineer move only when it is `live`. */
export type SharingState = 'off' | 'no_link' | 'no_fix' | 'no_signal' | 'live';

/** Shares a journey with its customer, across screens and restarts. */
export function openSharing(
  { storage, line, clock, device, client, serverTime }: WorkTools,
  sync: Sync,
  journey: Journey,
) {
  const { files } = device;
  const shelf = storage.shelf('cache', 'sharing', shareSchema);
  const share = cell<Share | undefined>(undefined);
  const heard = cell(false);
  let running: Unsubscribe[] = [];
  const askedFor = new WeakSet<Share>();
  /** What was being shared before a restart, until it is taken up or ended. */
  let interrupted = shelf.get(KEY);

  const hasLanded = ({ jobId }: Share) =>
    sync.cache.get(jobId)?.status === 'travelling';

  const queuedStops = () =>
    sync.queue.entries
      .get()
      .filter(({ change }) => change.kind === stopSharingChange.kind);

  function halt() {
    running.forEach(stop => stop());
    running = [];
    interrupted = undefined;
    heard.set(false);
    share.set(undefined);
  }

  /** For a link that the server ends by itself. */
  function end() {
    halt();
    shelf.remove([KEY]);
  }

  /** A phone too full to queue the request can still send it. */
  async function endLink(current: Share, send = line.send) {
    const stop = stopSharingChange(current);
    await sync.save(stop).catch(() => stop.deliver({ send, files }));
  }

  /** The share is forgotten last, so that a kill leaves no link open that the phone doesn't know of. */
  async function withdraw(current: Share) {
    halt();
    try {
      if (current.url || hasLanded(current)) {
        await endLink(current);
      }
    } finally {
      if (!share.get()) {
        await shelf.remove([KEY]);
      }
    }
  }

  /** The server's three hours run from the link, which may have been made much later. */
  const timeUp = (current: Share) => withdraw(current).catch(() => {});

  /** Timers sleep while the app does, so the time is checked as well. */
  function goesOn(current: Share): boolean {
    if (share.get() !== current) {
      return false;
    }
    if (journey.job.get()?.id !== current.jobId) {
      end();
    } else if (serverTime().getTime() >= current.endsAt) {
      timeUp(current);
    }
    return share.get() === current;
  }

  function handleFailure(current: Share, error: unknown) {
    if (goesOn(current)) {
      heard.set(false);
      if (isRejection(error)) {
        end();
        sync.cache.refresh();
      }
    }
  }

  async function askForLink(current: Share) {
    if (
      !goesOn(current) ||
      current.url ||
      askedFor.has(current) ||
      !hasLanded(current)
    ) {
      return;
    }
    askedFor.add(current);
    try {
      const { url } = await postTracking(
        line.send,
        newTrackingSchema.parse(current),
      );
      if (goesOn(current)) {
        await run({ ...current, url });
      } else if (sync.jobs.get().get(current.jobId)?.status === 'travelling') {
        // Stop sharing may have reached the server before this request did.
        await endLink(current);
      }
    } catch (error) {
      handleFailure(current, error);
      clock.after(LINK_RETRY_MS, () => {
        askedFor.delete(current);
        askForLink(current);
      });
    }
  }

  async function post(current: Share, fix: Point) {
    const { etaMinutes, approximate } = journey.route.get() ?? {};
    if (goesOn(current)) {
      await patchTracking(line.send, current.id, {
        ...fix,
        etaMinutes,
        approximate,
      }).then(
        () => goesOn(current) && heard.set(true),
        error => handleFailure(current, error),
      );
    }
  }

  async function run(current: Share) {
    interrupted = undefined;
    share.set(current);
    if (!goesOn(current)) {
      return;
    }
    const previous = running;
    running = [
      journey.follow(),
      clock.after(current.endsAt - serverTime().getTime(), () =>
        timeUp(current),
      ),
      sync.jobs.subscribe(() => askForLink(current)),
      ...(current.url
        ? [startBeacon(journey.position, clock, fix => post(current, fix))]
        : []),
    ];
    previous.forEach(stop => stop());
    const saved = shelf.put({ [KEY]: current });
    askForLink(current);
    await saved;
  }

  share.subscribe(() => device.handset.keepAwake(share.get() !== undefined));

  return {
    url: derive([share], () => share.get()?.url),
    state: derive(
      [share, heard, journey.position, client.online],
      (): SharingState => {
        if (!share.get()?.url) {
          return share.get() ? 'no_link' : 'off';
        }
        if (!journey.position.get()) {
          return 'no_fix';
        }
        return heard.get() && client.online.get() ? 'live' : 'no_signal';
      },
    ),

    /** The job must be travelling already, and the location permission given. */
    async startSharing(jobId: string) {
      if (share.get()?.jobId !== jobId) {
        await run({
          id: newId(),
          jobId,
          endsAt: serverTime().getTime() + sharingRules.longestMs,
        });
      }
    },

    async stopSharing() {
      const current = share.get();
      if (current) {
        await withdraw(current);
      }
    },

    /** Takes up what was shared before a restart, unless it was being stopped or the permission has gone. */
    async resume() {
      const stored = interrupted;
      if (!stored) {
        return;
      }
      const { key } = stopSharingChange(stored);
      const wanted =
        queuedStops().every(stop => stop.change.key !== key) &&
        (await device.locator.isAllowed());
      if (stored === interrupted && line.isSignedIn()) {
        await (wanted ? run(stored) : withdraw(stored));
      }
    },

    stop: halt,

    /** With no signal, the link is ended at this engineer's next sign-in. */
    async takeLeave(send: Send) {
      const stored = shelf.get(KEY);
      if (stored) {
        await endLink(stored, send);
      }
      for (const entry of queuedStops()) {
        await entry.change.deliver({ send, files });
        await sync.queue.acknowledge(entry);
      }
    },
  };
}
