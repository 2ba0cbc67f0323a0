import type { ServerContext } from './context';

const EVERY_MS = 60_000;

/** Each is safe for several instances to run at once. */
const chores = [
  // A killed worker's mail would otherwise stay locked for four hours.
  `select mail_queue.force_unlock_workers(array(
     select locked_by from mail_queue.jobs where locked_at < now() - interval '2 minutes'))`,
  // The queue's own backoff grows to hours, by when a link is of no use.
  `select from mail_queue.reschedule_jobs(array(
     select id from mail_queue.jobs where run_at > now() + interval '1 minute'
   ), run_at => now())`,
  // An ended session is kept so that a phone coming back can be told why.
  `delete from auth.session
   where least(ended_at, idle_ends_at, ends_at) < now() - interval '30 days'`,
  `delete from auth.reset_link where ends_at < now()`,
  `delete from auth.reset_request
   where requested_at < now() - interval '1 day'
     and not exists (select from auth.reset_link where request_id = reset_request.id)`,
  // Ending a journey wipes its position.
  `update tracking_session set ended_at = expires_at where ended_at is null and expires_at <= now()`,
  `delete from tracking_session where expires_at < now() - interval '30 days'`,
  `delete from auth.reset_traffic where window_ends_at < now()`,
  `delete from auth.sign_in_attempt
   where engineer_id is null and at < now() - interval '15 minutes'`,
];

export async function keepHouse({
  database,
  media,
  log,
}: ServerContext): Promise<void> {
  try {
    for (const chore of chores) {
      await database.sql(chore);
    }
    await media.sweep();
  } catch (err) {
    log.warn({ err }, 'housekeeping failed');
  }
}

export function startHousekeeping(context: ServerContext): () => Promise<void> {
  let latest = keepHouse(context);
  const timer = setInterval(() => {
    latest = latest.then(() => keepHouse(context));
  }, EVERY_MS);

  return () => {
    clearInterval(timer);
    return latest;
  };
}
