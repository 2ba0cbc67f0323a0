create type report_state as enum ('draft', 'completed');
create type photo_kind as enum ('before', 'after', 'no_access', 'signature');
create type upload_state as enum ('pending', 'uploaded', 'failed');

create table visit_report (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null unique references job,
  findings text not null,
  work_done text not null,
  parts jsonb not null default '[]',
  state report_state not null default 'draft',
  completed_at timestamptz,
  check ((state = 'completed') = (completed_at is not null))
);

create table photo (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references job,
  kind photo_kind not null,
  storage_key text not null,
  taken_at timestamptz not null,
  width integer not null,
  height integer not null,
  -- A photo that is pending or has failed is still on its phone, and has no row.
  upload_state upload_state not null default 'uploaded'
);

create index on photo (job_id);

-- Stops a late upload from bringing back a photo that the engineer has removed.
create table removed_photo (
  id uuid not null,
  engineer_id uuid not null default current_engineer_id() references engineer on delete cascade,
  had_arrived boolean not null,
  primary key (engineer_id, id)
);

create table no_access_log (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references job,
  arrived_at timestamptz not null,
  attempts text[] not null check (cardinality(attempts) > 0 and attempts <@ '{knocked,called,card_left}'),
  note text,
  photo_id uuid not null references photo,
  lat latitude,
  lng longitude
);

create index on no_access_log (job_id);
create index on no_access_log (photo_id);

create function internal.refuse_change() returns trigger
language plpgsql as $$
begin
  raise insufficient_privilege using message = tg_argv[0];
end $$;

create trigger locked before update on visit_report
for each row when (old.state = 'completed')
execute function internal.refuse_change('a completed report cannot be changed');

-- Its report is locked, so the engineer could never complete the job a second time.
create function internal.keep_completed() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from visit_report where job_id = new.id and state = 'completed') then
    raise check_violation using message = 'a completed visit cannot be reopened: book a new job';
  end if;
  return new;
end $$;

create trigger keep_completed before update of status on job
for each row when (old.closed_at is not null and new.status in ('assigned', 'travelling', 'on_site'))
execute function internal.keep_completed();

alter table visit_report enable row level security;
alter table photo enable row level security;
alter table removed_photo enable row level security;
alter table no_access_log enable row level security;

grant select, insert on visit_report, photo, removed_photo, no_access_log to fluebook_engineer;
grant update (findings, work_done, parts, state, completed_at) on visit_report to fluebook_engineer;
grant delete on photo to fluebook_engineer;

create policy own on visit_report to fluebook_engineer using ((select true from job where job.id = job_id));
create policy own on photo to fluebook_engineer using ((select true from job where job.id = job_id));
create policy own on no_access_log to fluebook_engineer using ((select true from job where job.id = job_id));
create policy own on removed_photo to fluebook_engineer using (engineer_id = (select current_engineer_id()));

grant select on visit_report, photo, removed_photo, no_access_log to fluebook_dispatch;
create policy office on visit_report to fluebook_dispatch using (true);
create policy office on photo to fluebook_dispatch using (true);
create policy office on removed_photo to fluebook_dispatch using (true);
create policy office on no_access_log to fluebook_dispatch using (true);
