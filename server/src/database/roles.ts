import type pg from 'pg';
import { codeOf, SetupError } from '../setupError';

export type Role = 'fluebook_engineer' | 'fluebook_dispatch';

const INSUFFICIENT_PRIVILEGE = '42501';

// Roles belong to the whole cluster, so another database may be making them now.
async function tryRoleChange(client: pg.Client, check: string, change: string) {
  try {
    await client.query(`
      do $$ begin
        ${check};
      exception when others then
        begin
          ${change};
        exception when duplicate_object or unique_violation then null;
        end;
      end $$`);
  } catch (error) {
    throw codeOf(error) === INSUFFICIENT_PRIVILEGE
      ? new SetupError(
          `The login in DATABASE_URL needs CREATEROLE, or an administrator to run:\n${change};`,
        )
      : error;
  }
}

/** Lets the connected login `SET ROLE` to one of ours. */
export const joinRole = (client: pg.Client, role: Role) =>
  tryRoleChange(
    client,
    `set local role ${role}`,
    `grant ${role} to ${client.escapeIdentifier(client.user ?? '')}`,
  );

export async function ensureRoles(client: pg.Client): Promise<void> {
  for (const role of ['fluebook_engineer', 'fluebook_dispatch']) {
    await tryRoleChange(
      client,
      `perform '${role}'::regrole`,
      `create role ${role} nologin`,
    );
  }
  await joinRole(client, 'fluebook_engineer');
}
