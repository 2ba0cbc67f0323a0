create type record_state as enum ('draft', 'issued');
create type defect_category as enum ('immediately_dangerous', 'at_risk', 'not_to_current_standards');

create table gas_safety_record (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null unique references job,
  owner_name text,
  owner_address text,
  tightness_pass boolean,
  engineer_signature_key text,
  customer_signature_key text,
  customer_absent_reason text,
  state record_state not null default 'draft',

  -- The rest is set at issue, and is a copy that later changes do not reach.
  serial text unique,
  issued_at timestamptz,
  issued_by uuid references engineer,
  checked_on date,
  next_due date,
  pdf_key text,
  premises_address text,
  customer_email text,
  engineer_name text,
  engineer_registration_number text,
  company jsonb,

  constraint issued_record_is_whole check (
    state = 'draft'
    or num_nulls(
      serial, issued_at, issued_by, checked_on, next_due, pdf_key,
      premises_address, engineer_name, engineer_registration_number, company
    ) = 0
  )
);

create index certificate_list on gas_safety_record (issued_by, issued_at, serial);

create table appliance_check (
  id uuid primary key default gen_random_uuid(),
  record_id uuid not null references gas_safety_record,
  position integer not null default 0,
  location text,
  type text,
  make text,
  model text,
  flue_type flue_type,
  operating_pressure_mbar numeric,
  co_co2_ratio numeric,
  safety_device_ok boolean,
  ventilation_ok boolean,
  flue_ok boolean,
  safe_to_use boolean,
  unique (record_id, id)
);

create table defect (
  id uuid primary key default gen_random_uuid(),
  record_id uuid not null references gas_safety_record,
  position integer not null default 0,
  appliance_id uuid,
  description text,
  category defect_category,
  action_taken text,
  foreign key (record_id, appliance_id) references appliance_check (record_id, id)
);

create index on defect (record_id, appliance_id);

-- A sequence would leave a gap after a failed issue. This row's lock makes
-- issues take turns, and a rollback gives the number back.
create table internal.serial_counter (
  year integer primary key,
  issued integer not null default 1 check (issued <= 999999)
);

create function internal.assign_serial() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into internal.serial_counter as counter (year)
  values (extract(year from new.issued_at at time zone 'Europe/London'))
  on conflict (year) do update set issued = counter.issued + 1
  returning concat_ws('-', current_setting('app.serial_prefix'), year, to_char(issued, 'FM000000'))
  into new.serial;
  return new;
end $$;

create trigger assign_serial before update on gas_safety_record
for each row when (old.state = 'draft' and new.state = 'issued')
execute function internal.assign_serial();

create trigger send_certificate after update on gas_safety_record
for each row when (old.state = 'draft' and new.state = 'issued')
execute function internal.send_letter('certificate');

create trigger locked before update or delete on gas_safety_record
for each row when (old.state = 'issued')
execute function internal.refuse_change('an issued record cannot be changed');

create function internal.require_draft() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if 'issued' in (select state from gas_safety_record where id in (old.record_id, new.record_id) for share) then
    raise insufficient_privilege using message = 'an issued record cannot be changed';
  end if;
  return coalesce(new, old);
end $$;

create trigger locked before insert or update or delete on appliance_check
for each row execute function internal.require_draft();

create trigger locked before insert or update or delete on defect
for each row execute function internal.require_draft();

-- Nobody may issue a record over another engineer's signature.
create function internal.unsign_draft() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update gas_safety_record set engineer_signature_key = null, customer_signature_key = null
  where job_id = new.id and state = 'draft';
  return null;
end $$;

create trigger unsign_draft after update of engineer_id on job
for each row when (old.engineer_id <> new.engineer_id)
execute function internal.unsign_draft();

alter table gas_safety_record enable row level security;
alter table appliance_check enable row level security;
alter table defect enable row level security;

grant select, insert (id, job_id), update on gas_safety_record to fluebook_engineer;
grant select, insert, delete on appliance_check, defect to fluebook_engineer;

create policy own on gas_safety_record to fluebook_engineer using ((select true from job where job.id = job_id));
create policy own on appliance_check to fluebook_engineer
  using ((select true from gas_safety_record where gas_safety_record.id = record_id));
create policy own on defect to fluebook_engineer
  using ((select true from gas_safety_record where gas_safety_record.id = record_id));

grant select on gas_safety_record, appliance_check, defect to fluebook_dispatch;
create policy office on gas_safety_record to fluebook_dispatch using (true);
create policy office on appliance_check to fluebook_dispatch using (true);
create policy office on defect to fluebook_dispatch using (true);
