import { CLOSED_JOB_DAYS } from '@fluebook/contract';
import { only, type Sql } from '../../database/database';

/**
 * The reply to `GET /jobs`, as text: PostgreSQL builds the JSON and Node never
 * parses it. The row rules choose the engineer.
 */
export async function jobListJson(sql: Sql): Promise<string> {
  const { jobs } = only(
    await sql<{ jobs: string }>(
      `select array_to_json(array(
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
           where closed_at is null or closed_at > now() - interval '${CLOSED_JOB_DAYS} days'
           order by window_start, id
         ) listed
       ))::text as jobs`,
    ),
  );
  return `{"jobs":${jobs}}`;
}
