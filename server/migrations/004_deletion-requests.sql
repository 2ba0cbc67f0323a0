create type deletion_state as enum ('open', 'done');

create table deletion_request (
  id uuid primary key default gen_random_uuid(),
  engineer_id uuid not null references engineer,
  reason text,
  created_at timestamptz not null default now(),
  state deletion_state not null default 'open',
  -- The ids of later requests that this one answered, so that resending one of
  -- them after the office has closed this opens nothing new.
  repeat_ids uuid[] not null default '{}'
);
create index on deletion_request (engineer_id);
create unique index one_open_deletion_request on deletion_request (engineer_id)
  where state = 'open';

alter table deletion_request enable row level security;

grant select, insert (id, engineer_id, reason), update (repeat_ids) on deletion_request
  to fluebook_engineer;
create policy own on deletion_request to fluebook_engineer
  using (engineer_id = (select current_engineer_id()));

grant select, update (state) on deletion_request to fluebook_dispatch;
create policy office on deletion_request to fluebook_dispatch using (true);
