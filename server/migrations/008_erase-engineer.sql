-- The name and registration number stay, because issued records must say who made them.
create function erase_engineer(engineer_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
#variable_conflict use_column
declare
  erased alias for $1;
begin
  delete from auth.sign_in_attempt
  where engineer_id = erased
     or address_digest = (select auth.address_digest(email) from engineer where id = erased);

  update engineer set active = false, phone = '', email = id || '@erased.invalid' where id = erased;
  if not found then
    raise no_data_found using message = format('no engineer has the id %s', erased);
  end if;

  -- Changing the address has removed the password and the reset links.
  delete from auth.session where engineer_id = erased;
  delete from tracking_session where engineer_id = erased;

  with moves as (
    update job_event set lat = null, lng = null where engineer_id = erased returning id, job_id
  ), their_jobs as (
    -- The server takes an unchanged job to have unchanged events.
    update job set updated_at = now() where id in (select job_id from moves)
  )
  update no_access_log set lat = null, lng = null where id in (select id from moves);

  update deletion_request set state = 'done', reason = null where engineer_id = erased;
end $$;

revoke execute on function erase_engineer from public;
grant execute on function erase_engineer to fluebook_dispatch;
