import {
  deletionRequestSchema,
  newDeletionRequestSchema,
  type DeletionRequest,
} from '@fluebook/contract';
import type { Routes } from '../../context';
import { only } from '../../database/database';

const COLUMNS =
  'id, engineer_id as "engineerId", reason, created_at as "createdAt", state';

export const deletionRoutes: Routes = async app => {
  app.post(
    '/deletion-requests',
    {
      schema: {
        summary:
          'Ask the office to delete your data, or get the request that is open',
        body: newDeletionRequestSchema,
        response: { 200: deletionRequestSchema },
      },
    },
    request =>
      request.asEngineer(async sql => {
        const { id, reason } = request.body;
        // A resend may overtake the original, so one engineer's requests take turns.
        await sql(
          `select pg_advisory_xact_lock(hashtext('deletion'), hashtext($1))`,
          [request.engineerId],
        );
        const [answered] = await sql<DeletionRequest>(
          `select ${COLUMNS} from deletion_request where $1 = any(id || repeat_ids)`,
          [id],
        );
        return (
          answered ??
          only(
            await sql<DeletionRequest>(
              `insert into deletion_request as open (id, engineer_id, reason) values ($1, $2, $3)
               on conflict (engineer_id) where state = 'open'
                 do update set repeat_ids = open.repeat_ids || excluded.id
               returning ${COLUMNS}`,
              [id, request.engineerId, reason || null],
            ),
          )
        );
      }),
  );
};
