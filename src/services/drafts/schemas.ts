import {
  applianceCheckSchema,
  attemptSchema,
  defectSchema,
  photoSchema,
  recordSchema,
} from '@fluebook/contract';
import { z } from 'zod';

// A draft holds what was typed exactly as it was typed, right or wrong.
// These shapes are stored on phones, so they are part of the format.
const typed = z.string();

export const reportDraftSchema = z.object({
  findings: typed,
  workDone: typed,
  parts: z.array(z.object({ name: typed, qty: typed })),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const noAccessDraftSchema = z.object({
  photo: photoSchema.nullable(),
  attempts: z.array(attemptSchema),
  note: typed,
});
export type NoAccessDraft = z.infer<typeof noAccessDraftSchema>;

export const recordDraftSchema = recordSchema.extend({
  ownerName: typed,
  ownerAddress: typed,
  appliances: z.array(
    applianceCheckSchema.extend({
      location: typed,
      type: typed,
      make: typed,
      model: typed,
      operatingPressureMbar: typed,
      coCo2Ratio: typed,
    }),
  ),
  defects: z.array(
    defectSchema.extend({ description: typed, actionTaken: typed }),
  ),
  customerAbsentReason: typed,
});
export type RecordDraft = z.infer<typeof recordDraftSchema>;
