import type { Database, Sql } from '../../database/database';
import { clearAccountThrottles } from '../auth/throttle';
import { digestOf } from '../auth/tokens';

const MAILS_PER_HOUR = 3;

/** Queues a link for an active engineer, and does nothing for anyone else. */
export const requestLink = (database: Database, email: string) =>
  database.transaction(async sql => {
    // The lock makes parallel requests count one after another.
    const [engineer] = await sql<{ id: string }>(
      `select id from engineer where email_key(email) = email_key($1) and active for no key update`,
      [email],
    );
    await sql(
      `with request as (
         insert into auth.reset_request (engineer_id)
         select $1::uuid where $1 is not null and $2 > (
           select count(*) from auth.reset_request
           where engineer_id = $1 and requested_at > now() - interval '1 hour'
         )
         returning id
       )
       select internal.queue_mail('reset_link', id) from request`,
      [engineer?.id, MAILS_PER_HOUR],
    );
  });

export interface LinkOwner {
  id: string;
  fullName: string;
  email: string;
}

export async function ownerOfLink(
  sql: Sql,
  token: string,
): Promise<LinkOwner | undefined> {
  const [owner] = await sql<LinkOwner>(
    `select engineer.id, full_name as "fullName", email_key(email) as email
     from auth.reset_link
     join auth.reset_request on reset_request.id = request_id
     join engineer on engineer.id = engineer_id
     where digest = $1 and now() < ends_at and not ended and active`,
    [digestOf(token)],
  );
  return owner;
}

/** Gives false if the link was spent or ended since it was looked up. */
export const spendLink = (
  database: Database,
  token: string,
  engineerId: string,
  passwordHash: string,
) =>
  database.transaction(async sql => {
    await sql('select from engineer where id = $1 for no key update', [
      engineerId,
    ]);
    if (!(await ownerOfLink(sql, token))) {
      return false;
    }
    await sql(
      `insert into auth.credential (engineer_id, password_hash) values ($1, $2)
       on conflict (engineer_id) do update set password_hash = excluded.password_hash`,
      [engineerId, passwordHash],
    );
    await sql(
      `select auth.end_sessions_and_links($1), internal.queue_mail('password_changed', $1)`,
      [engineerId],
    );
    await clearAccountThrottles(sql, engineerId);
    return true;
  });
