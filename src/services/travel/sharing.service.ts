import {
  newTrackingSchema,
  sharingRules,
  type Point,
} from '@fluebook/contract';
import { v4 as newId } from 'uuid';
import { z } from 'zod';
import type { Send } from '../api/client';
import {
  patchTracking,
  postTracking,
  postTrackingEnd,
} from '../api/endpoints/travel.api';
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
  const shelf = storage.shelf('cache', 'sharing', shareSchema);
  const share = cell<Share | undefined>(undefined);
  const heard = cell(false);
  let running: Unsubscribe[] = [];
  let askingFor: Share | undefined;

  function halt() {
    running.forEach(stop => stop());
    running = [];
    heard.set(false);
    share.set(undefined);
  }

  function end() {
    halt();
    return shelf.remove([KEY]);
  }

  /** Timers sleep while the app does, so the time is checked as well. */
  function goesOn(current: Share): boolean {
    if (
      share.get() === current &&
      (journey.job.get()?.id !== current.jobId ||
        serverTime().getTime() >= current.endsAt)
    ) {
      end();
    }
    return share.get() === current;
  }

  const hasLanded = ({ jobId }: Share) =>
    sync.cache.get(jobId)?.status === 'travelling';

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
      askingFor === current ||
      !hasLanded(current)
    ) {
      return;
    }
    askingFor = current;
    try {
      const { url } = await postTracking(
        line.send,
        newTrackingSchema.parse(current),
      );
      if (goesOn(current)) {
        await run({ ...current, url });
      } else if (sync.jobs.get().get(current.jobId)?.status === 'travelling') {
        // Stop sharing may have reached the server before this request did.
        await sync.save(stopSharingChange(current));
      }
    } catch (error) {
      handleFailure(current, error);
      clock.after(LINK_RETRY_MS, () => {
        askingFor = undefined;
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
        () => heard.set(goesOn(current)),
        error => handleFailure(current, error),
      );
    }
  }

  function run(current: Share) {
    const previous = running;
    share.set(current);
    running = [
      journey.follow(),
      clock.after(current.endsAt - serverTime().getTime(), end),
      sync.jobs.subscribe(() => askForLink(current)),
      ...(current.url
        ? [startBeacon(journey.position, clock, fix => post(current, fix))]
        : []),
    ];
    previous.forEach(stop => stop());
    const saved = shelf.put({ [KEY]: current });
    askForLink(current);
    return saved;
  }

  async function stopSharing() {
    const current = share.get();
    await end();
    if (current && hasLanded(current)) {
      await sync.save(stopSharingChange(current));
    }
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
    startSharing: (jobId: string) =>
      run({
        id: newId(),
        jobId,
        endsAt: serverTime().getTime() + sharingRules.longestMs,
      }),
    stopSharing,

    /** Takes up what was shared before a restart, unless the permission has gone since. */
    async resume() {
      const stored = shelf.get(KEY);
      const allowed = stored && (await device.locator.isAllowed());
      if (!stored || stored !== shelf.get(KEY) || !line.isSignedIn()) {
        return;
      }
      if (!allowed) {
        await end();
        await sync.save(stopSharingChange(stored));
      } else if (!share.get()) {
        await run(stored);
      }
    },

    stop: halt,

    async takeLeave(send: Send) {
      const stored = shelf.get(KEY);
      if (stored) {
        await postTrackingEnd(send, stored.id);
      }
    },
  };
}
