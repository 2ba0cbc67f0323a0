import { emptyVisit, type Job, type Visit } from '@fluebook/contract';
import type { Change } from '../sync/change';

/** Gives a function that lays changes, in order, over things kept by job id. */
function overlay<T>(
  effectOf: (change: Change) => ((before: T) => T) | undefined,
  ifAbsent?: T,
) {
  // What nothing new has touched stays the same object, so it isn't redrawn.
  const applied = new WeakMap<Change, { before: T; after: T }>();
  // A queue that has only grown carries on from its last result.
  const latest = new WeakMap<
    object,
    { changes: readonly Change[]; result: ReadonlyMap<string, T> }
  >();

  return (
    items: ReadonlyMap<string, T>,
    changes: readonly Change[],
  ): ReadonlyMap<string, T> => {
    const last = latest.get(items);
    const done = last?.changes.every(
      (change, index) => change === changes[index],
    )
      ? last
      : { changes: [], result: items };
    const result = new Map(done.result);
    for (const change of changes.slice(done.changes.length)) {
      const effect = effectOf(change);
      const before =
        effect && change.jobId && (result.get(change.jobId) ?? ifAbsent);
      if (before && change.jobId) {
        let step = applied.get(change);
        if (step?.before !== before) {
          step = { before, after: effect(before) };
          applied.set(change, step);
        }
        result.set(change.jobId, step.after);
      }
    }
    latest.set(items, { changes, result });
    return result;
  };
}

export const jobsWith = overlay<Job>(change => change.apply);

export const visitsWith = overlay<Visit>(
  change => change.applyToVisit,
  emptyVisit,
);
