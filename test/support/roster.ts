import { randomBytes, randomInt } from 'node:crypto';
import { hashPassword } from '../../server/src/features/auth/passwords';

export const newPassword = () => randomBytes(18).toString('base64url');
export const newEmail = () => `${randomBytes(6).toString('hex')}@example.com`;

/** What the office does, for tests. Overrides are named as the columns are. */
export function rosterTools(office, sql) {
  return {
    async addEngineer({ password = newPassword(), ...columns } = {}) {
      const row = {
        full_name: 'Morgan Tranter',
        email: newEmail(),
        phone: '07700 900001',
        registration_number: '5012345',
        registration_expiry: '2099-06-30',
        ...columns,
      };
      const id = await office.insert('engineer', row);
      if (password) {
        await sql('insert into auth.credential values ($1, $2)', [
          id,
          await hashPassword(password),
        ]);
      }
      return { id, email: row.email, password };
    },

    async addJob(
      engineer,
      { customer = {}, appliances = [{}], ...columns } = {},
    ) {
      const customerRow = {
        full_name: 'Adaeze Okoro',
        phone: '07700 900123',
        email: newEmail(),
        address_line1: '14 Sample Terrace',
        town: 'Leeds',
        postcode: 'LS8 1NT',
        lat: 53.8305,
        lng: -1.5094,
        ...customer,
      };
      const customerId = await office.insert('customer', customerRow);
      for (const appliance of appliances) {
        await office.insert('customer_appliance', {
          customer_id: customerId,
          location: 'Kitchen',
          type: 'Combi boiler',
          make: 'Calder',
          model: 'C30',
          flue_type: 'room_sealed',
          ...appliance,
        });
      }
      const row = {
        reference: `J-${randomInt(100_000, 999_999)}`,
        engineer_id: engineer.id,
        customer_id: customerId,
        visit_type: 'repair',
        purpose: 'No hot water.',
        window_start: new Date(),
        window_end: new Date(Date.now() + 7_200_000),
        ...columns,
      };
      const id = await office.insert('job', row);
      return {
        id,
        reference: row.reference,
        customerId,
        customerEmail: customerRow.email,
      };
    },

    setActive: (engineer, active: boolean) =>
      office.sql('update engineer set active = $2 where id = $1', [
        engineer.id,
        active,
      ]),
    endSessions: engineer =>
      office.sql('select end_sessions($1)', [engineer.id]),
    cancelJob: job =>
      office.sql(`update job set status = 'cancelled' where id = $1`, [job.id]),
    reassignJob: (job, engineer) =>
      office.sql('update job set engineer_id = $2 where id = $1', [
        job.id,
        engineer.id,
      ]),

    /** The statuses that a job has moved to, in order. */
    async historyOf(job) {
      const events = await office.sql(
        'select to_status from job_event where job_id = $1 order by seq',
        [job.id],
      );
      return events.map(event => event.to_status);
    },

    expireAccessTokens: engineer =>
      sql(
        `update auth.token_pair set access_ends_at = now() from auth.session
         where session.id = session_id and engineer_id = $1`,
        [engineer.id],
      ),
  };
}
