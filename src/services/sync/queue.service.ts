import { cell } from '../observable';
import type { Shelf } from '../storage/shelf';
import { oneAtATime } from '../timing';
import type { ChangeKind } from './change';
import { heldUpBy, needsOnly, type LandedFor } from './dependencies';
import {
  reviveEntries,
  toEntry,
  toStored,
  urgentFirst,
  type QueueEntry,
  type StoredEntry,
} from './entry';

export type NewEntry = Pick<QueueEntry, 'change' | 'savedAt' | 'jobLabel'>;
type Progress = Pick<QueueEntry, 'state' | 'failures' | 'problem'>;

const fresh: Progress = { state: 'waiting', failures: 0, problem: undefined };
const isStuck = (entry: QueueEntry) => entry.state !== 'waiting';

/** One engineer's unsent changes, in order and on disk. */
export function openQueue(
  shelf: Shelf<StoredEntry>,
  kinds: readonly ChangeKind[],
  landedFor: LandedFor,
) {
  const entries = cell<readonly QueueEntry[]>(
    reviveEntries(shelf.items.get().values(), kinds),
  );
  let lastSeq = entries.get().reduce((last, { seq }) => Math.max(last, seq), 0);
  const inTurn = oneAtATime();

  const write = (changed: QueueEntry[]) =>
    shelf.put(
      Object.fromEntries(
        changed.map(entry => [entry.change.key, toStored(entry)]),
      ),
    );

  /** Those of the given entries that have not been replaced or removed since. */
  const stillQueued = (some: readonly QueueEntry[]) =>
    some.filter(entry => shelf.get(entry.change.key)?.seq === entry.seq);

  const dependantsOf = (some: readonly QueueEntry[], ties?: typeof needsOnly) =>
    some.length === 0
      ? []
      : entries
          .get()
          .filter(
            heldUpBy(
              entry => some.some(({ seq }) => seq === entry.seq),
              landedFor,
              ties,
            ),
          );

  async function setProgress(some: readonly QueueEntry[], progress: Progress) {
    const changed = new Map(
      stillQueued(some).map(entry => [
        entry.seq,
        toEntry({ ...entry, ...progress }),
      ]),
    );
    // The change itself is on disk already, so a full phone must not stall the queue.
    await write([...changed.values()]).catch(() => {});
    entries.set(entries.get().map(entry => changed.get(entry.seq) ?? entry));
  }

  async function drop(some: readonly QueueEntry[]) {
    const going = stillQueued(some);
    await shelf.remove(going.map(entry => entry.change.key));
    entries.set(
      entries
        .get()
        .filter(entry => going.every(({ seq }) => seq !== entry.seq)),
    );
  }

  const discardedWith = (entry: QueueEntry) => dependantsOf([entry], needsOnly);

  return {
    entries,
    discardedWith,
    waitingFor: (entry: QueueEntry) => dependantsOf([entry]),
    held: () => new Set(entries.get().filter(heldUpBy(isStuck, landedFor))),

    next(): QueueEntry | undefined {
      const isHeld = heldUpBy(isStuck, landedFor);
      return entries.get().find(entry => !isHeld(entry) && !isStuck(entry));
    },

    /** Resolves once all of the changes are on disk. If it rejects, none is. */
    add: (added: NewEntry[]) =>
      inTurn(async () => {
        const keys = new Set(added.map(entry => entry.change.key));
        const isReplaced = (entry: QueueEntry) => keys.has(entry.change.key);
        // What followed a replaced change must follow its replacement.
        const followers = new Set(
          dependantsOf(entries.get().filter(isReplaced)),
        );
        const tail = [
          ...added,
          ...[...followers].filter(entry => !isReplaced(entry)),
        ].map(entry => toEntry({ ...entry, ...fresh, seq: ++lastSeq }));
        await write(tail);
        const kept = entries
          .get()
          .filter(entry => !isReplaced(entry) && !followers.has(entry));
        entries.set(urgentFirst([...kept, ...tail]));
      }),

    record: (entry: QueueEntry, progress: Progress) =>
      inTurn(() => setProgress([entry], progress)),
    acknowledge: (entry: QueueEntry) => inTurn(() => drop([entry])),
    retry: (entry: QueueEntry) =>
      inTurn(() => setProgress([entry, ...dependantsOf([entry])], fresh)),
    discard: (entry: QueueEntry) =>
      inTurn(() => drop([entry, ...discardedWith(entry)])),
  };
}

export type Queue = ReturnType<typeof openQueue>;
