import { z } from 'zod';
import {
  draftTextSchema,
  idSchema,
  problemsWhere,
  type FieldMessages,
} from './fields';
import { photosOfKind, type Photo } from './photos';
import { limits } from './protocol';
import { typedNumber } from './typedNumber';

const QUANTITY = 'Enter a whole number from 1 to 9,999.';

const partSchema = z.object({
  name: draftTextSchema,
  qty: typedNumber(
    z.int(QUANTITY).min(1, QUANTITY).max(9999, QUANTITY),
    /^[x×]|[x×]$|,(?=\d{3}$)/gi,
  ),
});

/** The body of `PUT /reports/:id`. A draft may leave any text blank. */
export const reportSchema = z.object({
  jobId: idSchema,
  findings: draftTextSchema,
  workDone: draftTextSchema,
  parts: z
    .array(partSchema, 'Give the parts as a list.')
    .max(limits.parts, `A report lists up to ${limits.parts} parts.`)
    .default([]),
});
export type Report = z.infer<typeof reportSchema>;

/** What stops a visit from being completed, in the order of the form. */
export const completionProblems = (
  report: Report | null,
  photos: readonly Photo[],
): FieldMessages =>
  problemsWhere([
    [!report?.findings, 'findings', 'Enter your findings.'],
    [!report?.workDone, 'workDone', 'Enter the work done.'],
    ...(report?.parts ?? []).map(
      ({ name }, index) =>
        [
          !name,
          `parts.${index}.name`,
          'Name this part, or remove it.',
        ] as const,
    ),
    ...(['before', 'after'] as const).map(
      kind =>
        [
          photosOfKind(photos, kind).length === 0,
          `photos.${kind}`,
          `Add at least one ${kind} photo.`,
        ] as const,
    ),
  ]);
