import type { ZodType } from 'zod';
import { cell, derive, type Observable } from '../observable';
import { parseStored } from './disk';

/** Items of one kind, each under a key of its own, read from memory. */
export interface Shelf<T> {
  items: Observable<ReadonlyMap<string, T>>;
  /** All that was on disk when the shelf was opened, damaged items included. */
  foundIds: readonly string[];
  get(id: string): T | undefined;
  /** Saves all of the items or none, and only then shows them. */
  put(items: Record<string, T>): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

export interface ShelfBacking {
  stored: (readonly [id: string, text: string | null])[];
  write(entries: (readonly [id: string, text: string])[]): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

export function createShelf<T>(
  schema: ZodType<T>,
  backing: ShelfBacking,
): Shelf<T> {
  const held = new Map<string, T>();
  const revision = cell(0);

  // A damaged item is passed over but left on disk, so it costs nothing else.
  for (const [id, text] of backing.stored) {
    const item = parseStored(schema, text);
    if (item !== undefined) {
      held.set(id, item);
    }
  }

  return {
    items: derive([revision], () => new Map(held)),
    foundIds: backing.stored.map(([id]) => id),
    get: id => held.get(id),

    async put(items) {
      const entries = Object.entries(items);
      if (entries.length > 0) {
        await backing.write(
          entries.map(([id, item]) => [id, JSON.stringify(item)]),
        );
        entries.forEach(([id, item]) => held.set(id, item));
        revision.set(revision.get() + 1);
      }
    },

    async remove(ids) {
      if (ids.length > 0) {
        await backing.remove(ids);
        ids.forEach(id => held.delete(id));
        revision.set(revision.get() + 1);
      }
    },
  };
}
