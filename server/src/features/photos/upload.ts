import {
  parseOrRefuse,
  photoSchema,
  Refusal,
  type Photo,
} from '@fluebook/contract';
import type { FastifyRequest } from 'fastify';
import type { Media, StagedFile } from '../../media/store';

function unreadable(): never {
  throw new Refusal('invalid_request', {
    message: "The upload didn't arrive whole.",
    fields: { file: 'Send a multipart form with exactly one file.' },
  });
}

/** Streams an upload to disk, whatever the order of its parts. */
export function receivePhoto<T>(
  request: FastifyRequest,
  media: Media,
  work: (photo: Photo, file: StagedFile) => Promise<T>,
): Promise<T> {
  const fields = new Map<string, unknown>();
  let file: { truncated: boolean } | undefined;

  async function* content() {
    try {
      for await (const part of request.parts()) {
        if (part.type === 'file') {
          file = part.file;
          yield* part.file;
        } else {
          fields.set(part.fieldname, part.value);
        }
      }
    } catch {
      unreadable();
    } finally {
      // A phone hears no refusal until it has sent the rest.
      request.raw.unpipe().resume();
    }
  }

  return media.stage(content(), staged => {
    if ((file ?? unreadable()).truncated) {
      throw new Refusal('photo_too_large');
    }
    return work(parseOrRefuse(photoSchema, Object.fromEntries(fields)), staged);
  });
}
