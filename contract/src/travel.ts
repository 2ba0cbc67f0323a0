import haversine from 'haversine-distance';
import { z } from 'zod';
import { idSchema, pointSchema, type Point } from './fields';

export const sharingRules = {
  positionEveryMs: 15_000,
  positionEveryMetres: 50,
  estimateEveryMs: 2 * 60_000,
  longestMs: 3 * 3_600_000,
} as const;

const LONGEST_ETA_MINUTES = 24 * 60;
const etaMessage = 'Give the estimate in whole minutes, up to a day.';
const etaSchema = z
  .int(etaMessage)
  .min(0, etaMessage)
  .max(LONGEST_ETA_MINUTES, etaMessage);

export const etaFromSeconds = (seconds: number) =>
  seconds < LONGEST_ETA_MINUTES * 60
    ? Math.ceil(seconds / 60)
    : LONGEST_ETA_MINUTES;

export const routeSchema = z.object({
  line: z.array(pointSchema),
  etaMinutes: etaSchema,
  approximate: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;

export const metresBetween = (from: Point, to: Point): number =>
  haversine([from.lng, from.lat], [to.lng, to.lat]);

/** About 20 mph, on roads a third longer than the straight line. */
const STRAIGHT_METRES_PER_SECOND = 6.7;

export const approximateRoute = (from: Point, to: Point): Route => ({
  line: [from, to].map(({ lat, lng }) => ({ lat, lng })),
  etaMinutes: etaFromSeconds(
    metresBetween(from, to) / STRAIGHT_METRES_PER_SECOND,
  ),
  approximate: true,
});

/** The body of `POST /tracking`. */
export const newTrackingSchema = z.object({ id: idSchema, jobId: idSchema });
export type NewTracking = z.infer<typeof newTrackingSchema>;

export const trackingLinkSchema = z.object({
  id: idSchema,
  token: z.string(),
  url: z.string(),
});

/** The body of `PATCH /tracking/:id`. */
export const progressSchema = pointSchema.extend({
  etaMinutes: etaSchema.nullish(),
  approximate: z.boolean().optional(),
});
export type Progress = z.infer<typeof progressSchema>;
