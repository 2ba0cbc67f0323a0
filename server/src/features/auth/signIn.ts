import { Refusal, type Credentials, type Grant } from '@fluebook/contract';
import type { ServerContext } from '../../context';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';
import { beginAttempt, recordFailure } from './throttle';

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
  source: string,
): Promise<Grant> {
  const { sql } = context.database;
  const attempt = await beginAttempt(sql, email, source);
  const { engineerId, passwordHash } = attempt;

  const grant =
    engineerId &&
    passwordHash &&
    (await passwordMatches(passwordHash, password)) &&
    (await openSession(context, attempt));

  if (!grant) {
    await recordFailure(sql, attempt);
    throw new Refusal(engineerId ? 'wrong_password' : 'not_on_roster');
  }
  return grant;
}
