import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '@fluebook/contract';
import { codeOf, SetupError } from '../setupError';

const ABANDONED_MS = 3_600_000;

/** A whole file on disk that has no key yet. */
export interface StagedFile {
  path: string;
  /** Keys are made from ids by the server, never from a name that a client gave. */
  keepAs(key: string): Promise<void>;
}

function asStorageFailure(cause: unknown): never {
  throw cause instanceof Error && 'syscall' in cause
    ? Object.assign(new Refusal('storage_failed'), { cause })
    : cause;
}

async function moveDurably(from: string, to: string) {
  await mkdir(dirname(to), { recursive: true });
  await rename(from, to);
  const folder = await open(dirname(to));
  await folder.sync().finally(() => folder.close());
}

/** The folder of photos, signatures and PDFs. A file appears under its key whole or not at all. */
export async function openMedia(root: string) {
  const incoming = join(root, 'incoming');
  try {
    await mkdir(incoming, { recursive: true, mode: 0o750 });
    await access(incoming, constants.W_OK);
  } catch (error) {
    throw new SetupError(
      `MEDIA_DIR can't be written (${codeOf(error)}): ${root}`,
    );
  }
  const pathOf = (key: string) => join(root, key);

  return {
    pathOf,
    read: (key: string) => createReadStream(pathOf(key)),
    remove: (key: string) => rm(pathOf(key), { force: true }),

    /** The file is gone afterwards unless `work` kept it. */
    async stage<T>(
      content: Buffer | AsyncIterable<Buffer>,
      work: (file: StagedFile) => Promise<T>,
    ): Promise<T> {
      const path = join(incoming, randomUUID());
      try {
        await writeFile(path, content, { flush: true }).catch(asStorageFailure);
        return await work({
          path,
          keepAs: key => moveDurably(path, pathOf(key)).catch(asStorageFailure),
        });
      } finally {
        await rm(path).catch(() => {});
      }
    },

    /** Removes what a killed server left half-written. */
    async sweep() {
      for (const name of await readdir(incoming)) {
        const path = join(incoming, name);
        const written = await stat(path).catch(() => null);
        if (written && Date.now() - written.mtimeMs > ABANDONED_MS) {
          await rm(path, { force: true });
        }
      }
    },
  };
}

export type Media = Awaited<ReturnType<typeof openMedia>>;
