import { z } from 'zod';
import {
  draftTextSchema,
  idSchema,
  instantSchema,
  optionalPointShape,
} from './fields';

export const attemptLabels = {
  knocked: 'Knocked',
  called: 'Called',
  card_left: 'Card left',
} as const;

export const attemptSchema = z.enum(
  ['knocked', 'called', 'card_left'],
  'An attempt is knocked, called or card_left.',
);

const NO_ATTEMPT = 'Tick at least one attempt.';

/** The body of `POST /no-access`. Its id is also that of the job's event. */
export const noAccessSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  arrivedAt: instantSchema,
  at: instantSchema.optional(),
  photoId: z.guid('Take a photo of the front of the property.').toLowerCase(),
  attempts: z
    .array(attemptSchema, NO_ATTEMPT)
    .min(1, NO_ATTEMPT)
    .overwrite(attempts =>
      attemptSchema.options.filter(known => attempts.includes(known)),
    ),
  note: draftTextSchema,
  ...optionalPointShape,
});
export type NoAccessLog = z.infer<typeof noAccessSchema>;
