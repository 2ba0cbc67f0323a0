import type { Job } from '@fluebook/contract';
import type { Change } from '../sync/change';

// A job that nothing new has touched stays the same object, so its row isn't redrawn.
const applied = new WeakMap<Change, { before: Job; after: Job }>();

/** The jobs with the changes laid over them, in order. */
export function withChanges(
  jobs: ReadonlyMap<string, Job>,
  changes: readonly Change[],
): ReadonlyMap<string, Job> {
  const result = new Map(jobs);
  for (const change of changes) {
    const before = change.jobId ? result.get(change.jobId) : undefined;
    if (before && change.apply) {
      let step = applied.get(change);
      if (step?.before !== before) {
        step = { before, after: change.apply(before) };
        applied.set(change, step);
      }
      result.set(before.id, step.after);
    }
  }
  return result;
}
