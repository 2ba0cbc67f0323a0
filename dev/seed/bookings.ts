import type { JobStatus } from '@fluebook/contract';
import { addDays, addHours, set } from 'date-fns';
import type { Office } from '../office';
import { calls } from './round';

/** Books the next call of the round. */
export async function bookJob(
  office: Office,
  engineerId: string,
  start: Date,
  status: JobStatus = 'assigned',
) {
  const [{ booked }] = await office.sql(
    'select count(*)::int as booked from job',
  );
  const { who, where, type, purpose, notes, noEmail, appliances } =
    calls[booked % calls.length]!;
  const [address_line1, town, postcode, lat, lng] = where;

  const customer_id = await office.insert('customer', {
    full_name: who,
    phone: `07700 900${100 + (booked % 900)}`,
    email: noEmail ? null : `customer${booked + 1}@example.com`,
    address_line1,
    town,
    postcode,
    lat,
    lng,
  });
  for (const appliance of appliances) {
    await office.insert('customer_appliance', { customer_id, ...appliance });
  }
  await office.insert('job', {
    reference: `J-${10_481 + booked}`,
    engineer_id: engineerId,
    customer_id,
    visit_type: type,
    purpose,
    office_notes: notes,
    window_start: start,
    window_end: addHours(start, 2),
    created_at: addDays(new Date(), -4),
    status,
  });
}

/** Fills a day that has no jobs yet, so that seeding again adds nothing twice. */
export async function bookDay(
  office: Office,
  engineerId: string,
  daysAhead: number,
  startHours: number[],
  status?: JobStatus,
) {
  const at = (hours: number) =>
    set(addDays(new Date(), daysAhead), {
      hours,
      minutes: 0,
      seconds: 0,
      milliseconds: 0,
    });
  const existing = await office.sql(
    'select from job where engineer_id = $1 and window_start between $2 and $3',
    [engineerId, at(0), at(24)],
  );
  for (const hours of existing.length > 0 ? [] : startHours) {
    await bookJob(office, engineerId, at(hours), status);
  }
}
