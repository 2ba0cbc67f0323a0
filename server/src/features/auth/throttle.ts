import { setTimeout as sleep } from 'node:timers/promises';
import { only, type Sql } from '../../database/database';
import { tooManyAttempts } from '../../http/source';

export interface Attempt {
  id: string;
  /** Null unless the address belongs to an active engineer. */
  engineerId: string | null;
  passwordHash: string | null;
}

interface Reservation extends Omit<Attempt, 'id'> {
  id: string | null;
  waitSeconds: number | null;
  resetClears: boolean;
}

/**
 * Counts an attempt before its password is checked, which is what holds the
 * limits against parallel guesses. Attempts that are merely under way make
 * this one wait its turn: only failures throttle.
 */
export async function beginAttempt(
  sql: Sql,
  email: string,
  source: string,
): Promise<Attempt> {
  for (;;) {
    const { id, waitSeconds, resetClears, ...account } = only(
      await sql<Reservation>(
        `select attempt_id as id, wait_seconds as "waitSeconds", reset_clears as "resetClears",
                engineer.id as "engineerId", password_hash as "passwordHash"
         from (select) as one_row
         left join engineer on email_key(email) = email_key($1) and active
         left join auth.credential on engineer_id = engineer.id
         cross join auth.reserve_attempt($2, auth.address_digest($1), engineer.id)`,
        [email, source],
      ),
    );
    if (id !== null) {
      return { id, ...account };
    }
    if (waitSeconds !== null) {
      throw tooManyAttempts(waitSeconds, resetClears);
    }
    await sleep(25);
  }
}

export const recordFailure = (sql: Sql, attempt: Attempt) =>
  sql('update auth.sign_in_attempt set failed_at = now() where id = $1', [
    attempt.id,
  ]);

/** The counts against sources stay: they are not this account's to clear. */
export const clearAccountThrottles = (sql: Sql, engineerId: string) =>
  sql(
    `update auth.sign_in_attempt set engineer_id = null, address_digest = null
     where engineer_id = $1
        or address_digest = (select auth.address_digest(email) from engineer where id = $1)`,
    [engineerId],
  );
