import { z } from 'zod';
import { idSchema } from './fields';

export const jobStatusSchema = z.enum([
  'assigned',
  'travelling',
  'on_site',
  'completed',
  'no_access',
  'cancelled',
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const visitTypeSchema = z.enum([
  'service',
  'repair',
  'install',
  'gas_safety',
  'other',
]);
export type VisitType = z.infer<typeof visitTypeSchema>;

export const flueTypeSchema = z.enum(['open', 'room_sealed', 'flueless']);
export type FlueType = z.infer<typeof flueTypeSchema>;

/** How long a closed job stays in the list, counted from when it closed. */
export const CLOSED_JOB_DAYS = 14;

// What the office wrote is taken as it is: one odd row must not hide the list.
const storedTime = z.iso.datetime({ offset: true });

export const customerSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  addressLine1: z.string(),
  addressLine2: z.string().nullable(),
  town: z.string(),
  postcode: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerApplianceSchema = z.object({
  id: idSchema,
  location: z.string(),
  type: z.string(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  flueType: flueTypeSchema.nullable(),
});
export type CustomerAppliance = z.infer<typeof customerApplianceSchema>;

export const jobEventSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  fromStatus: jobStatusSchema,
  toStatus: jobStatusSchema,
  at: storedTime,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type JobEvent = z.infer<typeof jobEventSchema>;

export const jobSchema = z.object({
  id: idSchema,
  reference: z.string(),
  engineerId: idSchema,
  customerId: idSchema,
  visitType: visitTypeSchema,
  purpose: z.string(),
  windowStart: storedTime,
  windowEnd: storedTime,
  officeNotes: z.string(),
  status: jobStatusSchema,
  createdAt: storedTime,
  updatedAt: storedTime,
  closedAt: storedTime.nullable(),
  customer: customerSchema,
  appliances: z.array(customerApplianceSchema),
  /** In the order that the moves were made, whatever their times say. */
  events: z.array(jobEventSchema),
});
export type Job = z.infer<typeof jobSchema>;

export const jobListSchema = z.object({ jobs: z.array(jobSchema) });
