import type { Job } from '@fluebook/contract';
import type { Change } from './change';
import type { QueueEntry } from './entry';

export type ServerJobs = (jobId: string) => Job | undefined;

const everyTie = ({ needs = [], awaits = [] }: Change) => [...needs, ...awaits];
export const needsOnly = ({ needs = [] }: Change) => needs;

/**
 * Gives a test for whether an entry is held up, directly or through others, by
 * one that is stuck. It must be given the queue's entries in order.
 */
export function heldUpBy(
  isStuck: (entry: QueueEntry) => boolean,
  serverJobs: ServerJobs,
  tiesOf = everyTie,
): (entry: QueueEntry) => boolean {
  const lacking = new Set<string>();
  return entry => {
    const { change } = entry;
    const held =
      lacking.size > 0 && tiesOf(change).some(tag => lacking.has(tag));
    if (held || isStuck(entry)) {
      const job = change.jobId ? serverJobs(change.jobId) : undefined;
      change.gives?.(job).forEach(tag => lacking.add(tag));
    }
    return held;
  };
}
