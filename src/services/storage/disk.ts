import { limits } from '@fluebook/contract';
import { Buffer } from 'buffer';
import type { ZodType } from 'zod';
import { couldNotSave, DeviceFault, type KeyValueStore } from '../device';
import { oneAtATime } from '../timing';

/** The format version, which starts every key. See docs/offline.md. */
const FORMAT = 'v1/';

/** The key-value store, with each call finishing before the next begins. */
export function openDisk(store: KeyValueStore) {
  const inTurn = oneAtATime();
  const keysUnder = async (prefix: string) =>
    (await store.getAllKeys()).filter(key => key.startsWith(FORMAT + prefix));

  return {
    read: (key: string) =>
      inTurn(
        async () => (await store.getMany([FORMAT + key]))[FORMAT + key] ?? null,
      ),

    /** Every key that starts with the prefix, and its text. */
    readUnder: (prefix: string) =>
      inTurn(async () => {
        const found = await store.getMany(await keysUnder(prefix));
        return Object.entries(found).map(
          ([key, text]) => [key.slice(FORMAT.length), text] as const,
        );
      }),

    /** Writes all of the entries or none. */
    async write(entries: (readonly [key: string, text: string])[]) {
      // Android can't read back a much larger value, and the server would refuse one.
      if (
        entries.some(([, text]) => Buffer.byteLength(text) > limits.jsonBytes)
      ) {
        throw new DeviceFault(
          'There is too much text here to save (over 1 MB). Shorten it.',
        );
      }
      await inTurn(() =>
        store.setMany(
          Object.fromEntries(
            entries.map(([key, text]) => [FORMAT + key, text]),
          ),
        ),
      ).catch(error => {
        throw couldNotSave(error);
      });
    },

    remove: (keys: string[]) =>
      inTurn(() => store.removeMany(keys.map(key => FORMAT + key))),

    removeUnder: (prefix: string) =>
      inTurn(async () => store.removeMany(await keysUnder(prefix))),
  };
}

export type Disk = ReturnType<typeof openDisk>;

/** Gives undefined for text that is missing or damaged. */
export function parseStored<T>(
  schema: ZodType<T>,
  text: string | null,
): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
