import { z } from 'zod';
import type { Change, ChangeKind } from './change';

const progressSchema = z.object({
  /** Its place in the queue. Order never depends on a clock. */
  seq: z.number(),
  savedAt: z.string(),
  /** Names the job even after the office has taken it away. */
  jobLabel: z.string().optional(),
  state: z.enum(['waiting', 'failed', 'rejected']),
  /** Failures while the API was otherwise answering. */
  failures: z.number(),
  problem: z.string().optional(),
});

export const storedEntrySchema = progressSchema.extend({
  kind: z.string(),
  payload: z.unknown(),
});
export type StoredEntry = z.infer<typeof storedEntrySchema>;

export interface QueueEntry extends z.infer<typeof progressSchema> {
  change: Change;
}

/** Written out, since objects made by spreading share no shape, which makes a long queue slow to walk. */
export const toEntry = ({
  change,
  seq,
  savedAt,
  jobLabel,
  state,
  failures,
  problem,
}: QueueEntry): QueueEntry => ({
  change,
  seq,
  savedAt,
  jobLabel,
  state,
  failures,
  problem,
});

export const toStored = ({ change, ...progress }: QueueEntry): StoredEntry => ({
  ...progress,
  kind: change.kind,
  payload: change.payload,
});

/** In sending order. What cannot be read stays on disk, for a release that can. */
export function reviveEntries(
  stored: Iterable<StoredEntry>,
  kinds: readonly ChangeKind[],
): QueueEntry[] {
  const entries = [...stored].flatMap(({ kind, payload, ...progress }) => {
    try {
      const change = kinds.find(known => known.kind === kind)?.from(payload);
      return change ? [toEntry({ ...progress, change })] : [];
    } catch {
      return [];
    }
  });
  return urgentFirst(entries.sort((a, b) => a.seq - b.seq));
}

export const urgentFirst = (entries: readonly QueueEntry[]) => [
  ...entries.filter(entry => entry.change.urgent),
  ...entries.filter(entry => !entry.change.urgent),
];
