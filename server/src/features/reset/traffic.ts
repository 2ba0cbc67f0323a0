import type { FastifyRequest } from 'fastify';
import { only, type Sql } from '../../database/database';
import { sourceOf, tooManyAttempts } from '../../http/source';

const REQUESTS_PER_WINDOW = 300;

/** Counts a reset request or submission against its source. */
export async function limitResetTraffic(
  sql: Sql,
  request: FastifyRequest,
): Promise<void> {
  const { requests, waitSeconds } = only(
    await sql<{ requests: number; waitSeconds: number }>(
      `insert into auth.reset_traffic as seen (source) values ($1)
       on conflict (source) do update set
         requests = case when now() < seen.window_ends_at then seen.requests + 1 else 1 end,
         window_ends_at = case when now() < seen.window_ends_at
           then seen.window_ends_at else excluded.window_ends_at end
       returning requests,
         ceil(extract(epoch from window_ends_at - clock_timestamp()))::int as "waitSeconds"`,
      [sourceOf(request)],
    ),
  );
  if (requests > REQUESTS_PER_WINDOW) {
    throw tooManyAttempts(waitSeconds);
  }
}
