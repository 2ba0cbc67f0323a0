import { emptyVisit, visitSchema } from '@fluebook/contract';
import { getVisit } from '../api/endpoints/visit.api';
import type { EngineerLine } from '../session/types';
import type { EngineerStorage } from '../storage/storage.service';
import type { Change } from '../sync/change';
import { oneAtATime } from '../timing';

/** What the server has recorded for each job, as far as this phone knows. */
export function openVisitCache(storage: EngineerStorage, line: EngineerLine) {
  const shelf = storage.shelf('cache', 'visits', visitSchema);
  const inTurn = oneAtATime();
  const prefetchInTurn = oneAtATime();
  const prefetched = new Set<string>();
  const get = (jobId: string) => shelf.get(jobId) ?? emptyVisit;

  async function refresh(jobId: string): Promise<void> {
    const known = shelf.get(jobId);
    const fetched = await getVisit(line.send, jobId);
    const overtaken = await inTurn(async () => {
      if (shelf.get(jobId) !== known) {
        return true;
      }
      if (JSON.stringify(fetched) !== JSON.stringify(known)) {
        await shelf.put({ [jobId]: fetched });
      }
      return false;
    });
    // A change landed meanwhile, and the reply may be from before it.
    return overtaken ? refresh(jobId) : undefined;
  }

  return {
    visits: shelf.items,
    get,
    refresh,

    /** Fetches a visit once. Holding one proves nothing, as it may be only what this phone has sent. */
    prefetch(jobId: string) {
      if (!prefetched.has(jobId)) {
        prefetched.add(jobId);
        prefetchInTurn(() => refresh(jobId)).catch(() =>
          prefetched.delete(jobId),
        );
      }
    },

    /** Takes in a change that the server has acknowledged. */
    absorb: ({ jobId, applyToVisit }: Change, reply: unknown) =>
      inTurn(async () => {
        if (jobId && applyToVisit) {
          await shelf.put({ [jobId]: applyToVisit(get(jobId), reply) });
        }
      }),

    keepOnly: (isWanted: (jobId: string) => unknown) =>
      inTurn(() =>
        shelf.remove(
          [...shelf.items.get().keys()].filter(jobId => !isWanted(jobId)),
        ),
      ),
  };
}
