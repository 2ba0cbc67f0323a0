import type { Change, Landed } from './change';
import type { QueueEntry } from './entry';

export type LandedFor = (jobId: string) => Landed;

const everyTie = ({ needs = [], awaits = [] }: Change) => [...needs, ...awaits];
export const needsOnly = ({ needs = [] }: Change) => needs;

/**
 * Gives a test for whether an entry is held up, directly or through others, by
 * one that is stuck. It must be given the queue's entries in order.
 */
export function heldUpBy(
  isStuck: (entry: QueueEntry) => boolean,
  landedFor: LandedFor,
  tiesOf = everyTie,
): (entry: QueueEntry) => boolean {
  const lacking = new Set<string>();
  return entry => {
    const { change } = entry;
    const held =
      lacking.size > 0 && tiesOf(change).some(tag => lacking.has(tag));
    if (change.jobId && (held || isStuck(entry))) {
      change.gives?.(landedFor(change.jobId)).forEach(tag => lacking.add(tag));
    }
    return held;
  };
}
