import { addDays, format } from 'date-fns';
import { withConnection } from '../../server/src/database/connection';
import { hashPassword } from '../../server/src/features/auth/passwords';
import { SetupError } from '../../server/src/setupError';
import { logins, type Login } from '../logins';
import type { Office } from '../office';
import { bookDay } from './bookings';

/** Marks the database as one for development, unless it has a roster of its own. */
export const claimForDevelopment = (url: string) =>
  withConnection(url, async client => {
    const { rows } = await client.query(
      `select to_regnamespace('fluebook_seeded') is null and to_regclass('engineer') is not null as unclaimed`,
    );
    if (
      rows[0].unclaimed &&
      (await client.query('select from engineer limit 1')).rowCount
    ) {
      throw new SetupError(
        'This database has a roster of its own, so test logins will not be put in it.\nSet DATABASE_URL to another database.',
      );
    }
    await client
      .query('create schema if not exists fluebook_seeded')
      .catch(() => {
        throw new SetupError(
          'DATABASE_URL must name a login that owns the database.',
        );
      });
  });

export const seed = (url: string, office: Office) =>
  withConnection(url, async client => {
    async function enrol(
      { name, email, password }: Login,
      registeredForDays: number,
      active = true,
    ) {
      const index = Object.values(logins).findIndex(
        login => login.email === email,
      );
      const [{ id }] = await office.sql(
        `insert into engineer (full_name, email, phone, registration_number, registration_expiry, active)
         values ($1, $2, $3, $4, $5, $6)
         on conflict (email_key(email)) do update
           set active = excluded.active, registration_expiry = excluded.registration_expiry
         returning id`,
        [
          name,
          email,
          `07700 90000${index}`,
          `000512${index}`,
          format(addDays(new Date(), registeredForDays), 'yyyy-MM-dd'),
          active,
        ],
      );
      await client.query(
        'insert into auth.credential values ($1, $2) on conflict do nothing',
        [id, await hashPassword(password)],
      );
      return id;
    }

    const busy = await enrol(logins.busy, 240);
    await bookDay(office, busy, 0, [8, 11, 14]);
    await bookDay(office, busy, 1, [8, 13]);
    await bookDay(office, busy, -1, [13], 'completed');
    await bookDay(office, busy, -2, [9], 'cancelled');
    await bookDay(office, await enrol(logins.lapsed, -12), 0, [10]);
    await enrol(logins.idle, 300);
    await enrol(logins.deactivated, 100, false);
  });
