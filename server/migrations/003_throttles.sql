-- A row is written before the password is checked, and removed if it was right.
create table auth.sign_in_attempt (
  id bigint primary key generated always as identity,
  at timestamptz not null default now(),
  -- An attempt that is never settled, because its server died, becomes a failure.
  failed_at timestamptz not null default now() + interval '10 seconds',
  source text not null,
  -- Null once a reset has cleared it.
  address_digest bytea,
  -- Set while the attempt is part of the account's run of failures.
  engineer_id uuid
);
create index on auth.sign_in_attempt (source, at);
create index on auth.sign_in_attempt (engineer_id) where engineer_id is not null;

-- What strangers type is not kept: it may be a password in the wrong box.
create function auth.address_digest(email text) returns bytea
language sql stable
return sha256(convert_to(email_key(email), 'UTF8'));

-- Gives one of three answers:
--   attempt_id    check the password;
--   wait_seconds  throttled, and `reset_clears` says whether a reset would help;
--   neither       attempts under way could reach a limit, so ask again shortly.
create function auth.reserve_attempt(
  from_source text, for_address bytea, for_engineer uuid,
  out attempt_id bigint, out wait_seconds integer, out reset_clears boolean
) language plpgsql as $$
declare
  crowded boolean;
begin
  -- The locks last until commit, so don't hold them through a disk flush too.
  perform set_config('synchronous_commit', 'off', true);
  perform pg_advisory_xact_lock(hashtext('sign-in source'), hashtext(from_source));
  perform pg_advisory_xact_lock(hashtext('sign-in account'), hashtext(for_engineer::text));

  -- An account that has waited its day starts a new run.
  update auth.sign_in_attempt set engineer_id = null
  where engineer_id = for_engineer and (
    select count(*) >= 100 and max(at) <= now() - interval '1 day'
    from auth.sign_in_attempt where engineer_id = for_engineer
  );

  with recent as (
    select * from auth.sign_in_attempt
    where source = from_source and at > now() - interval '15 minutes'
  ),
  throttle (reached, settled_at, lifts_at, resettable) as (
    select count(*) >= 10, max(failed_at), min(at) + interval '15 minutes', for_engineer is not null
    from recent where address_digest = for_address
    union all
    select count(*) >= 100, max(failed_at), min(at) + interval '15 minutes', false
    from recent
    union all
    select count(*) >= 100, max(failed_at), max(at) + interval '1 day', true
    from auth.sign_in_attempt where engineer_id = for_engineer
  )
  select
    count(*) > 0,
    ceil(extract(epoch from
      max(lifts_at) filter (where settled_at <= clock_timestamp()) - clock_timestamp())),
    bool_and(resettable)
  into crowded, wait_seconds, reset_clears
  from throttle where reached;

  if not crowded then
    insert into auth.sign_in_attempt (source, address_digest, engineer_id)
    values (from_source, for_address, for_engineer)
    returning id into attempt_id;
  end if;
end $$;

-- Takes a right password off the counts, and ends the account's run of failures.
create function auth.refund_attempt(attempt bigint, for_engineer uuid) returns void
language plpgsql as $$
begin
  delete from auth.sign_in_attempt where id = attempt;
  update auth.sign_in_attempt set engineer_id = null
  where engineer_id = for_engineer and failed_at <= now();
end $$;

create table auth.reset_traffic (
  source text primary key,
  requests integer not null default 1,
  window_ends_at timestamptz not null default now() + interval '15 minutes'
);
