import {
  photoSchema,
  photosOfKind,
  refusePhoto,
  storageKeyOf,
  type Photo,
  type PhotoKind,
  type Visit,
} from '@fluebook/contract';
import { z } from 'zod';
import { deletePhoto, postPhoto } from '../../api/endpoints/visit.api';
import { ignoring } from '../../api/errors';
import { defineChange } from '../change';
import { ties } from './ties';

export const photoTitles: Record<PhotoKind, string> = {
  before: 'Before photo',
  after: 'After photo',
  no_access: 'Frontage photo',
  signature: 'Signature',
};

/** Shared by an upload and its removal, so that the removal takes its place. */
export const photoKey = ({ id }: Photo) => `photo/${id}`;
export const photoIdIn = (key: string) => /^photo\/(.+)/.exec(key)?.[1];

const others = (visit: Visit, photo: Photo) =>
  visit.photos.filter(({ id }) => id !== photo.id);

const byTime = (a: Photo, b: Photo) =>
  a.takenAt + a.id < b.takenAt + b.id ? -1 : 1;

export const photoChange = defineChange(
  'photo',
  photoSchema.extend({ file: z.string() }),
  ({ file, ...photo }) => {
    const { jobId, kind } = photo;
    return {
      key: photoKey(photo),
      jobId,
      title: photoTitles[kind],
      photoId: photo.id,
      // A visit can be completed without this photo if another of its kind has landed.
      gives: ({ visit }) => [
        ties.picture(storageKeyOf(photo)),
        ...(photosOfKind(visit.photos, kind).length
          ? []
          : [ties.anyPhoto(jobId, kind)]),
      ],
      awaits: [ties.removals(jobId, kind)],
      refuse: seen => refusePhoto(others(seen.visitOf(jobId), photo), photo),
      applyToVisit: visit => ({
        ...visit,
        photos: [...others(visit, photo), photo].sort(byTime),
      }),
      showsIfRejected: true,
      deliver: async ({ send, files }) =>
        postPhoto(send, photo, await files.formFile(file)),
    };
  },
);

export const removePhotoChange = defineChange(
  'remove-photo',
  photoSchema,
  photo => ({
    key: photoKey(photo),
    jobId: photo.jobId,
    title: `${photoTitles[photo.kind]} removed`,
    gives: () => [ties.removals(photo.jobId, photo.kind)],
    applyToVisit: visit => ({ ...visit, photos: others(visit, photo) }),
    deliver: ({ send }) =>
      deletePhoto(send, photo.id).catch(ignoring('photo_not_found')),
  }),
);
