import { v4 as newId } from 'uuid';
import { cell, derive } from './observable';
import { deletionChange } from './sync/changes';
import { openSync } from './sync/sync.service';
import type { WorkTools } from './workTools';

/** All of one engineer's work on this phone, from their sign-in to their sign-out. */
export function openWork(tools: WorkTools) {
  const sync = openSync(tools);

  const deletionRequested = cell(false);
  sync.onDelivered(deletionChange, async () => deletionRequested.set(true));

  return {
    sync,
    deletionRequested,
    unsent: derive([sync.queue.entries], () => sync.queue.entries.get().length),

    /** The id and time of a change that is being made now. */
    stamp: () => ({ id: newId(), at: tools.serverTime().toISOString() }),

    resume: sync.resume,

    async takeLeave() {},

    stop() {
      sync.stop();
      tools.storage.close();
    },
  };
}

export type Work = ReturnType<typeof openWork>;
