import {
  ApiError,
  isExpected,
  isRejection,
  messageFor,
  NoAccess,
} from '../api/errors';
import { DeviceFault } from '../device';
import { backoffMs, type Clock } from '../timing';
import type { Change, DeliveryTools } from './change';
import type { QueueEntry } from './entry';
import type { Queue } from './queue.service';

const RETRIES = 5;

interface SenderTools {
  queue: Queue;
  delivery: DeliveryTools;
  clock: Clock;
  isSignedIn(): boolean;
  isHealthy(): Promise<boolean>;
  /** Runs before the change leaves the queue, so its effect never drops off the screen. */
  onDelivered(change: Change, reply: unknown): Promise<void>;
  onRejected(change: Change, problem: string): void;
  report(error: unknown): void;
}

/** Sends the queue, one change at a time. It knows nothing of their kinds. */
export function createSender(tools: SenderTools) {
  const { queue, clock } = tools;
  let running = false;
  let stopped = false;
  let outages = 0;
  let pause: { seq: number; forOutage: boolean; cancel(): void } | undefined;

  function endPause() {
    pause?.cancel();
    pause = undefined;
  }

  function pauseOn({ seq }: QueueEntry, ms: number, forOutage: boolean) {
    endPause();
    const cancel = clock.after(ms, () => {
      endPause();
      drain();
    });
    pause = { seq, forOutage, cancel };
  }

  async function handleFailure(entry: QueueEntry, error: unknown) {
    const problem = messageFor(error);
    if (isRejection(error)) {
      await queue.record(entry, { state: 'rejected', failures: 0, problem });
      tools.onRejected(entry.change, problem);
      return;
    }
    if (!isExpected(error)) {
      tools.report(error);
    }

    const askedMs = error instanceof ApiError ? error.retryAfterMs : 0;
    const hopeless = error instanceof DeviceFault;
    const ownFault =
      hopeless || (!(error instanceof NoAccess) && (await tools.isHealthy()));
    if (stopped) {
      return;
    }
    if (!ownFault) {
      pauseOn(entry, Math.max(askedMs, backoffMs(++outages)), true);
      return;
    }

    const failures = entry.failures + 1;
    const state = hopeless || failures > RETRIES ? 'failed' : 'waiting';
    await queue.record(entry, { state, failures, problem });
    if (state === 'waiting') {
      pauseOn(entry, Math.max(askedMs, backoffMs(failures)), false);
    }
  }

  async function attempt(entry: QueueEntry) {
    try {
      const reply = await entry.change.deliver(tools.delivery);
      outages = 0;
      await tools.onDelivered(entry.change, reply);
      if (!stopped) {
        await queue.acknowledge(entry);
      }
    } catch (error) {
      if (!stopped) {
        await handleFailure(entry, error);
      }
    }
  }

  function due(): QueueEntry | undefined {
    const entry = !stopped && tools.isSignedIn() ? queue.next() : undefined;
    return entry?.seq === pause?.seq ? undefined : entry;
  }

  async function drain() {
    if (running) {
      return;
    }
    running = true;
    try {
      for (let entry = due(); entry; entry = due()) {
        await attempt(entry);
      }
    } finally {
      running = false;
    }
  }

  queue.entries.subscribe(drain);

  return {
    drain,

    /** Cuts short a wait for the connection, but not one change's own backoff. */
    wake() {
      outages = 0;
      if (pause?.forOutage) {
        endPause();
      }
      drain();
    },

    stop() {
      stopped = true;
      endPause();
    },
  };
}
