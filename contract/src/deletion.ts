import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from './fields';

/** The body of `POST /deletion-requests`. */
export const newDeletionRequestSchema = z.object({
  id: idSchema,
  reason: textSchema.nullish(),
});
export type NewDeletionRequest = z.infer<typeof newDeletionRequestSchema>;

export const deletionRequestSchema = z.object({
  id: idSchema,
  engineerId: idSchema,
  reason: z.string().nullable(),
  createdAt: instantSchema,
  state: z.enum(['open', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
