import { Refusal, type Account, type Grant } from '@fluebook/contract';
import type { ServerContext } from '../../context';
import type { Sql } from '../../database/database';
import { companyOf } from '../../settings';
import type { Attempt } from './throttle';
import { digestOf, newToken } from './tokens';

type SessionAccount = Omit<Account, 'company'>;

const ACCOUNT_COLUMNS = `
  session.ends_at as "sessionEndsAt",
  json_build_object(
    'id', engineer.id, 'authUserId', auth_user_id, 'fullName', full_name,
    'email', email_key(email), 'phone', phone, 'registrationNumber', registration_number,
    'registrationExpiry', registration_expiry, 'active', active, 'createdAt', created_at
  ) as engineer`;

const newTokens = () => ({ accessToken: newToken(), refreshToken: newToken() });

/**
 * Gives null if the engineer was deactivated, or the password replaced, while
 * it was being checked. The row locks make either of those wait for this
 * session, and then end it.
 */
export async function openSession(
  { database, settings }: ServerContext,
  { id: attemptId, engineerId, passwordHash }: Attempt,
): Promise<Grant | null> {
  const tokens = newTokens();
  const [account] = await database.sql<SessionAccount>(
    `with session as (
       insert into auth.session (engineer_id, proven_refresh_digest, idle_ends_at, ends_at)
       select id, $3, now() + make_interval(secs => $6), now() + make_interval(secs => $7)
       from engineer join auth.credential on engineer_id = id
       where id = $1 and active and password_hash = $2
       for share
       returning *
     ), pair as (
       insert into auth.token_pair (session_id, refresh_digest, access_digest, access_ends_at)
       select id, $3, $4, now() + make_interval(secs => $5) from session
     )
     select ${ACCOUNT_COLUMNS}
     from session join engineer on engineer.id = engineer_id, auth.refund_attempt($8, engineer_id)`,
    [
      engineerId,
      passwordHash,
      digestOf(tokens.refreshToken),
      digestOf(tokens.accessToken),
      settings.ACCESS_TOKEN_SECONDS,
      settings.SESSION_IDLE_SECONDS,
      settings.SESSION_MAX_SECONDS,
      attemptId,
    ],
  );
  return account
    ? { ...tokens, ...account, company: companyOf(settings) }
    : null;
}

export const endSession = (sql: Sql, refreshToken: string) =>
  sql(
    `update auth.session set ended_at = now()
     from auth.token_pair
     where refresh_digest = $1 and session.id = session_id and ended_at is null`,
    [digestOf(refreshToken)],
  );

interface PresentedToken extends SessionAccount {
  sessionId: string;
  live: boolean;
  current: boolean;
}

export async function refreshSession(
  { database, settings }: ServerContext,
  refreshToken: string,
): Promise<Grant> {
  const digest = digestOf(refreshToken);
  // A refusal is returned and not thrown, so that ending the session commits.
  const outcome = await database.transaction(async sql => {
    const [presented] = await sql<PresentedToken>(
      `select session_id as "sessionId", auth.is_live(session) as live,
              (proven_refresh_digest in (refresh_digest, exchanged_for)) is true as current,
              ${ACCOUNT_COLUMNS}
       from auth.token_pair
       join auth.session on session.id = session_id
       join engineer on engineer.id = engineer_id
       where refresh_digest = $1
       for no key update of session`,
      [digest],
    );
    if (presented && !presented.engineer.active) {
      return new Refusal('not_on_roster');
    }
    if (!presented?.live) {
      return new Refusal('session_ended');
    }
    if (!presented.current) {
      // The phone has moved past this token, so somebody else has a copy.
      await endSession(sql, refreshToken);
      return new Refusal('session_ended');
    }

    const tokens = newTokens();
    await sql(
      `with pair as (
         insert into auth.token_pair
           (session_id, exchanged_for, refresh_digest, access_digest, access_ends_at)
         values ($1, $2, $3, $4, now() + make_interval(secs => $5))
       )
       update auth.session set proven_refresh_digest = $2 where id = $1`,
      [
        presented.sessionId,
        digest,
        digestOf(tokens.refreshToken),
        digestOf(tokens.accessToken),
        settings.ACCESS_TOKEN_SECONDS,
      ],
    );
    await markUsed(sql, presented.sessionId, settings.SESSION_IDLE_SECONDS);
    const { engineer, sessionEndsAt } = presented;
    return { ...tokens, engineer, sessionEndsAt, company: companyOf(settings) };
  });

  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

const markUsed = (sql: Sql, sessionId: string, idleSeconds: number) =>
  sql(
    `update auth.session
     set last_used_at = now(), idle_ends_at = now() + make_interval(secs => $2)
     where id = $1`,
    [sessionId, idleSeconds],
  );

/** The id of the active engineer whose live session this token belongs to. */
export async function engineerFor(
  { database, settings }: ServerContext,
  accessToken: string,
): Promise<string | undefined> {
  const idleSeconds = settings.SESSION_IDLE_SECONDS;
  // Use is noted to a thousandth of the idle time, so most requests write nothing.
  const [session] = await database.sql<{
    id: string;
    engineerId: string;
    stale: boolean;
  }>(
    `select session.id, engineer_id as "engineerId",
            last_used_at < now() - make_interval(secs => $2) as stale
     from auth.token_pair
     join auth.session on session.id = session_id
     join engineer on engineer.id = engineer_id
     where access_digest = $1 and now() < access_ends_at and auth.is_live(session) and active`,
    [digestOf(accessToken), idleSeconds / 1000],
  );
  if (session?.stale) {
    await markUsed(database.sql, session.id, idleSeconds);
  }
  return session?.engineerId;
}
