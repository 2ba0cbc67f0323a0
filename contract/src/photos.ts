import { z } from 'zod';
import { Refusal } from './errors';
import { idSchema, instantSchema } from './fields';
import { limits } from './protocol';

export const photoKindSchema = z.enum(
  ['before', 'after', 'no_access', 'signature'],
  'The kind is before, after, no_access or signature.',
);
export type PhotoKind = z.infer<typeof photoKindSchema>;

export const photoSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: photoKindSchema,
  takenAt: instantSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export const storedPhotoSchema = z.object({ storageKey: z.string() });

/** Known before the upload, so that a record queued offline can name its signatures. */
export const storageKeyOf = ({ jobId, id }: Pick<Photo, 'jobId' | 'id'>) =>
  `jobs/${jobId}/${id}.jpg`;

export const photosOfKind = (photos: readonly Photo[], kind: PhotoKind) =>
  photos.filter(photo => photo.kind === kind);

/** Why a job with these photos can't take this one, or null if it can. */
export const refusePhoto = (photos: readonly Photo[], { kind }: Photo) =>
  (kind === 'before' || kind === 'after') &&
  photosOfKind(photos, kind).length >= limits.photosPerSlot
    ? new Refusal('too_many_photos', {
        message: `A visit takes up to ${limits.photosPerSlot} ${kind} photos. Remove one first.`,
      })
    : null;
