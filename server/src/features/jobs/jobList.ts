import { CLOSED_JOB_DAYS } from '@fluebook/contract';
import { LRUCache } from 'lru-cache';
import { only, type Sql } from '../../database/database';

const LISTED = `closed_at is null or closed_at > now() - interval '${CLOSED_JOB_DAYS} days'`;

const JOBS = `array_to_json(array(
  select listed from (
    select id, reference, engineer_id as "engineerId", customer_id as "customerId",
      visit_type as "visitType", purpose, window_start as "windowStart",
      window_end as "windowEnd", office_notes as "officeNotes", status,
      created_at as "createdAt", updated_at as "updatedAt", closed_at as "closedAt",
      (select person from (
         select id, full_name as "fullName", phone, mail_address(email) as email,
           address_line1 as "addressLine1", address_line2 as "addressLine2",
           town, postcode, lat, lng
         from customer where id = job.customer_id
       ) person) as customer,
      array(select appliance from (
         select id, location, type, make, model, flue_type as "flueType"
         from customer_appliance where customer_id = job.customer_id
         order by location, type, id
       ) appliance) as appliances,
      array(select move from (
         select id, job_id as "jobId", from_status as "fromStatus",
           to_status as "toStatus", at, lat, lng
         from job_event where job_id = job.id order by seq
       ) move) as events
    from job
    where ${LISTED}
    order by window_start, id
  ) listed
))::text`;

// A row's xmin changes whenever the row does, whoever writes it. An event is
// only ever written along with its job.
const VERSION = `encode(sha256(array_send(array(
  select concat(
    id, xmin, ' ',
    (select xmin from customer where id = job.customer_id),
    array(select concat(id, xmin) from customer_appliance where customer_id = job.customer_id)
  )
  from job where ${LISTED}
))), 'base64')`;

/** Phones ask every few minutes for a list that has seldom changed, and writing it is most of the cost. */
const repliesByVersion = new LRUCache<string, Buffer>({
  maxSize: 32 * 1024 * 1024,
  sizeCalculation: reply => reply.length,
});

/** The reply to `GET /jobs`. PostgreSQL builds the JSON, and the row rules choose the engineer. */
export async function jobListJson(sql: Sql): Promise<Buffer> {
  const current = only(
    await sql<{ version: string }>(`select ${VERSION} as version`),
  );
  const unchanged = repliesByVersion.get(current.version);
  if (unchanged) {
    return unchanged;
  }
  const { version, jobs } = only(
    await sql<{ version: string; jobs: string }>(
      `select ${VERSION} as version, ${JOBS} as jobs`,
    ),
  );
  const reply = Buffer.from(`{"jobs":${jobs}}`);
  repliesByVersion.set(version, reply);
  return reply;
}
