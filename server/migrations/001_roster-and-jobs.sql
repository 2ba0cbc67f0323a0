-- The tables that the dispatch system writes, and the row rules over them.

-- Holds what only triggers and the server's own login may call.
create schema internal;

create function email_key(email text) returns text
language sql immutable parallel safe
return replace(lower(btrim(email, E' \t\r\n\u00a0\ufeff')), '’', '''');

-- The first address in whatever the office typed, or null if there is none ("n/a").
create function mail_address(typed text) returns text
language sql immutable parallel safe
return substring(email_key(typed) from '[^\s@,;:<>()"/]+@[^\s@,;:<>()"/]*\w');

create function current_engineer_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('app.engineer_id', true), '')::uuid;

create domain latitude as double precision check (value between -90 and 90);
create domain longitude as double precision check (value between -180 and 180);

create type visit_type as enum ('service', 'repair', 'install', 'gas_safety', 'other');
create type flue_type as enum ('open', 'room_sealed', 'flueless');
create type job_status as enum
  ('assigned', 'travelling', 'on_site', 'completed', 'no_access', 'cancelled');

create table engineer (
  id uuid primary key default gen_random_uuid(),
  auth_user_id uuid not null unique default gen_random_uuid(),
  full_name text not null,
  email text not null
    constraint engineer_email_is_one_address check (email_key(email) ~ '^[^@\s]+@[^@\s]+$'),
  phone text not null,
  registration_number text not null,
  registration_expiry date not null
    check (registration_expiry between '1900-01-01' and '9999-12-31'),
  active boolean not null default true,
  created_at timestamptz not null default now() check (isfinite(created_at))
);
create unique index engineer_email_is_unique on engineer (email_key(email));

create table customer (
  id uuid primary key default gen_random_uuid(),
  full_name text not null,
  phone text not null,
  email text,
  address_line1 text not null,
  address_line2 text,
  town text not null,
  postcode text not null,
  lat latitude not null,
  lng longitude not null
);

create table customer_appliance (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references customer on delete cascade,
  location text not null,
  type text not null,
  make text,
  model text,
  flue_type flue_type
);
create index on customer_appliance (customer_id);

create table job (
  id uuid primary key default gen_random_uuid(),
  reference text not null,
  engineer_id uuid not null references engineer,
  customer_id uuid not null references customer,
  visit_type visit_type not null,
  purpose text not null,
  window_start timestamptz not null,
  window_end timestamptz not null,
  office_notes text not null default '',
  status job_status not null default 'assigned',
  created_at timestamptz not null default now() check (isfinite(created_at)),
  updated_at timestamptz not null default now() check (isfinite(updated_at)),
  closed_at timestamptz check (isfinite(closed_at)),
  constraint job_window_ends_after_it_starts check (window_end >= window_start),
  constraint job_window_is_a_real_date
    check (window_start >= '2000-01-01Z' and window_end < '3000-01-01Z')
);
create unique index one_active_job_per_engineer on job (engineer_id)
  where status in ('travelling', 'on_site');
-- Two ranges of this index are the job list, however long the engineer's history.
-- Under row rules PostgreSQL would not search an index on a COALESCE of the column.
create index job_list on job (engineer_id, closed_at);
create index on job (customer_id, engineer_id);

create table job_event (
  id uuid primary key default gen_random_uuid(),
  -- The order of the moves. `at` comes from a phone's clock, so it cannot say.
  seq bigint generated always as identity,
  job_id uuid not null references job on delete cascade,
  -- Who made the move, or null for the office.
  engineer_id uuid default current_engineer_id(),
  from_status job_status not null,
  to_status job_status not null,
  at timestamptz not null default now(),
  lat latitude,
  lng longitude
);
create index on job_event (job_id, seq);

-- The API describes an engineer's move in this setting: {id, at, lat, lng}.
-- The office's moves have none.
create function current_move() returns jsonb
language sql stable
return nullif(current_setting('app.move', true), '')::jsonb;

create function current_move_time() returns timestamptz
language sql stable
return least((current_move() ->> 'at')::timestamptz, now());

create function internal.stamp_job() returns trigger
language plpgsql set search_path = public, pg_temp as $$
begin
  if tg_op = 'UPDATE' then
    if current_user = 'fluebook_engineer' and old.closed_at is not null then
      raise insufficient_privilege using message = 'an engineer cannot change a closed job';
    end if;
    new.updated_at := now();
  end if;
  new.office_notes := coalesce(new.office_notes, '');
  new.closed_at := case
    when new.status not in ('completed', 'no_access', 'cancelled') then null
    when new.closed_at is not null then new.closed_at
    -- Imported history must not fill the list as though it had closed today.
    when tg_op = 'INSERT' then least(new.window_end, new.updated_at)
    else current_move_time()
  end;
  return new;
end $$;

create trigger stamp before insert or update on job
for each row execute function internal.stamp_job();

create function internal.record_move() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  move jsonb := current_move();
begin
  insert into job_event (id, job_id, from_status, to_status, at, lat, lng)
  values (
    coalesce((move ->> 'id')::uuid, gen_random_uuid()), new.id, old.status, new.status,
    current_move_time(), (move ->> 'lat')::float8, (move ->> 'lng')::float8
  );
  return null;
end $$;

create trigger record_move after update of status on job
for each row when (old.status <> new.status) execute function internal.record_move();

-- Row rules. Each lookup in `job` is itself limited by that table's rule. They
-- are scalar subqueries because PostgreSQL may answer an EXISTS by hashing
-- every job that the engineer has ever had.
alter table engineer enable row level security;
alter table customer enable row level security;
alter table customer_appliance enable row level security;
alter table job enable row level security;
alter table job_event enable row level security;

grant usage on schema public to fluebook_engineer, fluebook_dispatch;

grant select on engineer, customer, customer_appliance, job, job_event to fluebook_engineer;
grant update (status) on job to fluebook_engineer;

create policy own on engineer to fluebook_engineer
  using (id = (select current_engineer_id()));
create policy own on job to fluebook_engineer
  using (engineer_id = (select current_engineer_id()))
  with check (engineer_id = (select current_engineer_id()) and status <> 'cancelled');
create policy own on customer to fluebook_engineer
  using ((select true from job where job.customer_id = customer.id limit 1));
create policy own on customer_appliance to fluebook_engineer
  using ((select true from job where job.customer_id = customer_appliance.customer_id limit 1));
create policy own on job_event to fluebook_engineer
  using ((select true from job where job.id = job_id));

grant select, insert, update, delete on engineer, customer, customer_appliance, job
  to fluebook_dispatch;
grant select on job_event to fluebook_dispatch;

create policy office on engineer to fluebook_dispatch using (true);
create policy office on customer to fluebook_dispatch using (true);
create policy office on customer_appliance to fluebook_dispatch using (true);
create policy office on job to fluebook_dispatch using (true);
create policy office on job_event to fluebook_dispatch using (true);
