import type { ZodType } from 'zod';
import type { FileStore } from '../device';
import type { Disk } from './disk';
import { createShelf, type Shelf } from './shelf';

/**
 * `work` is what an engineer made, and outlives any sign-out. `cache` can be
 * fetched again, and goes with every sign-out.
 */
export type Area = 'work' | 'cache';

export interface EngineerStorage {
  /** To be called once for each name. */
  shelf<T>(area: Area, name: string, schema: ZodType<T>): Shelf<T>;
  /** The engineer's folder in the `FileStore`. */
  folder(area: Area): string;
  /** Stops a late reply from refilling a cache that has been wiped. */
  close(): void;
}

const ignore = () => {};

export async function openEngineerStorage(
  disk: Disk,
  engineerId: string,
): Promise<EngineerStorage> {
  const folder = (area: Area) => `${area}/${engineerId}`;
  let unread = [
    ...(await disk.readUnder(`${folder('work')}/`)),
    ...(await disk.readUnder(`${folder('cache')}/`).catch(() => [])),
  ];
  let closed = false;

  return {
    folder,
    close() {
      closed = true;
    },
    shelf(area, name, schema) {
      const prefix = `${folder(area)}/${name}/`;
      const stored = unread.filter(([key]) => key.startsWith(prefix));
      unread = unread.filter(([key]) => !key.startsWith(prefix));

      return createShelf(schema, {
        stored: stored.map(([key, text]) => [key.slice(prefix.length), text]),
        async write(items) {
          const entries = items.map(
            ([id, text]) => [prefix + id, text] as const,
          );
          if (area === 'work') {
            await disk.write(entries);
          } else if (!closed) {
            // A full phone should still show today's jobs.
            await disk.write(entries).catch(ignore);
          }
        },
        // What fails to go comes back at the next launch, and is dealt with again.
        remove: ids => disk.remove(ids.map(id => prefix + id)).catch(ignore),
      });
    },
  };
}

/** Every engineer's, so that a sign-out cut short is finished by the next one. */
export async function wipeCaches(disk: Disk, files: FileStore): Promise<void> {
  await Promise.all([disk.removeUnder('cache/'), files.remove('cache')]);
}
