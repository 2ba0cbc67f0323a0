import { z } from 'zod';
import { Refusal } from './errors';
import type { JobStatus } from './jobs';
import { noAccessSchema } from './noAccess';
import { photoSchema, storageKeyOf, type Photo } from './photos';
import { certificateSchema, recordSchema, signatureFields } from './record';
import { reportSchema } from './report';

/** All that has been recorded for a job. */
export const visitSchema = z.object({
  report: reportSchema.nullable(),
  photos: z.array(photoSchema),
  noAccess: noAccessSchema.nullable(),
  record: recordSchema.nullable(),
  /** Set once the record has been issued. */
  certificate: certificateSchema.nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

export const emptyVisit: Visit = {
  report: null,
  photos: [],
  noAccess: null,
  record: null,
  certificate: null,
};

/** A picture stays once it is part of a completed visit, a no-access log or a certificate. */
export function refuseRemoval(
  photo: Photo,
  status: JobStatus,
  { noAccess, record, certificate }: Visit,
): Refusal | null {
  const kept = {
    before: status === 'completed',
    after: status === 'completed',
    no_access: noAccess?.photoId === photo.id,
    signature:
      certificate &&
      signatureFields.some(field => record?.[field] === storageKeyOf(photo)),
  };
  return kept[photo.kind] ? new Refusal('photo_locked') : null;
}
