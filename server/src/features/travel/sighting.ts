import { firstNameOf, instantSchema, pointSchema } from '@fluebook/contract';
import { z } from 'zod';
import type { Sql } from '../../database/database';

/** All that the holder of a link may know. */
export const sightingSchema = z
  .object({
    firstName: z.string(),
    destination: pointSchema,
    ...pointSchema.shape,
    lastAt: instantSchema,
    etaMinutes: z.int(),
    etaAt: instantSchema,
    approximate: z.boolean(),
  })
  .partial()
  .extend({ state: z.enum(['live', 'arrived', 'ended', 'expired']) });
export type Sighting = z.infer<typeof sightingSchema>;

interface Row {
  state: Sighting['state'];
  fullName: string;
  progress: Omit<Sighting, 'state'>;
}

/** An unknown token looks like an expired one. */
export async function sightingFor(sql: Sql, token: string): Promise<Sighting> {
  const [row] = await sql<Row>(
    `select case when ended_by_arrival then 'arrived'
                 when ended_at is null and active then 'live'
                 else 'ended' end as state,
            engineer.full_name as "fullName",
            json_strip_nulls(json_build_object(
              'destination', json_build_object('lat', lat, 'lng', lng),
              'lat', last_lat, 'lng', last_lng, 'lastAt', last_at,
              'etaMinutes', eta_minutes, 'etaAt', least(eta_at, last_at), 'approximate', eta_approximate
            )) as progress
     from tracking_session
     join engineer on engineer.id = tracking_session.engineer_id
     join job on job.id = job_id
     join customer on customer.id = customer_id
     where token = $1 and now() < expires_at`,
    // A link copied out of a message may bring its full stop or bracket along.
    [token.replace(/[^\w-]/g, '')],
  );
  return row?.state === 'live'
    ? { state: 'live', firstName: firstNameOf(row.fullName), ...row.progress }
    : { state: row?.state ?? 'expired' };
}
