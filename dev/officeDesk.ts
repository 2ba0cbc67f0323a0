import type { Sql } from '../server/src/database/database';
import type { Office } from './office';
import { bookJob } from './seed/bookings';

/** What the controls beside the phone can do to the signed-in engineer. */
export const officeActions = (office: Office, sql: Sql) => ({
  'add-job': (id: string) => bookJob(office, id, new Date()),
  'cancel-job': (id: string) =>
    office.sql(
      `update job set status = 'cancelled' where id = (
         select id from job where engineer_id = $1 and closed_at is null
         order by status desc, window_start limit 1)`,
      [id],
    ),
  'end-session': (id: string) => office.sql('select end_sessions($1)', [id]),
  'age-session': (id: string) =>
    sql(
      `with aged as (
         update auth.session set ends_at = now() + interval '2 days' where engineer_id = $1 returning id
       )
       update auth.token_pair set access_ends_at = now() where session_id in (table aged)`,
      [id],
    ),
  deactivate: (id: string) =>
    office.sql('update engineer set active = false where id = $1', [id]),
  restore: (id: string) =>
    office.sql('update engineer set active = true where id = $1', [id]),
});

export type OfficeAction = keyof ReturnType<typeof officeActions>;
