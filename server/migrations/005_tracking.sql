create table tracking_session (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references job on delete cascade,
  -- Who travelled, since the job may be reassigned.
  engineer_id uuid not null references engineer,
  token text not null unique,
  started_at timestamptz not null default now(),
  ended_at timestamptz,
  ended_by_arrival boolean not null default false,
  expires_at timestamptz not null,
  last_lat latitude,
  last_lng longitude,
  last_at timestamptz,
  eta_minutes integer,
  eta_at timestamptz,
  eta_approximate boolean
);

create index on tracking_session (job_id);
create index on tracking_session (expires_at);
create unique index one_open_link_per_job on tracking_session (job_id) where ended_at is null;

create function is_live(sharing tracking_session) returns boolean
language sql stable
return sharing.ended_at is null and now() < sharing.expires_at;

create function internal.stamp_sharing() returns trigger
language plpgsql set search_path = public, pg_temp as $$
begin
  if tg_op = 'INSERT' then
    new.engineer_id := (select engineer_id from job where id = new.job_id);
  end if;
  new.expires_at := least(
    new.expires_at,
    new.started_at + interval '3 hours',
    new.ended_at + interval '30 minutes'
  );
  if new.ended_at is not null then
    new.last_lat := null;
    new.last_lng := null;
  end if;
  return new;
end $$;

create trigger stamp before insert or update on tracking_session
for each row execute function internal.stamp_sharing();

-- Queues the letter that the trigger names, about the row.
create function internal.send_letter() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform internal.queue_mail(tg_argv[0], new.id);
  return null;
end $$;

create trigger send_link after insert on tracking_session
for each row execute function internal.send_letter('tracking_link');

create function internal.end_sharing_of_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update tracking_session
  set ended_at = now(), ended_by_arrival = new.status = 'on_site' and engineer_id = new.engineer_id
  where job_id = new.id and ended_at is null;
  return null;
end $$;

create trigger end_sharing after update on job
for each row
when (
  old.status = 'travelling'
  and (new.status, new.engineer_id, new.customer_id) <> (old.status, old.engineer_id, old.customer_id)
)
execute function internal.end_sharing_of_job();

create function internal.end_sharing_of_engineer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update tracking_session set ended_at = now() where engineer_id = new.id and ended_at is null;
  return null;
end $$;

create trigger end_sharing after update of active on engineer
for each row when (not new.active)
execute function internal.end_sharing_of_engineer();

-- Renewing a session opens the new one before it ends the old, and so goes on sharing.
create function internal.end_sharing_with_last_session() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update tracking_session set ended_at = now()
  where engineer_id = new.engineer_id and ended_at is null
    and not exists (select from auth.session where engineer_id = new.engineer_id and auth.is_live(session));
  return null;
end $$;

create trigger end_sharing after update of ended_at on auth.session
for each row execute function internal.end_sharing_with_last_session();

alter table tracking_session enable row level security;

grant select, insert (id, job_id, token),
  update (ended_at, last_lat, last_lng, last_at, eta_minutes, eta_at, eta_approximate)
on tracking_session to fluebook_engineer;
create policy own on tracking_session to fluebook_engineer
  using (engineer_id = (select current_engineer_id()) and (select true from job where job.id = job_id));

grant select on tracking_session to fluebook_dispatch;
create policy office on tracking_session to fluebook_dispatch using (true);
