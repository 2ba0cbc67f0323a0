import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  localDatabaseUrl,
  siblingDatabase,
} from '../../dev/database';
import { withConnection } from '../../server/src/database/connection';
import { ensureRoles } from '../../server/src/database/roles';
import { SetupError } from '../../server/src/setupError';

const asAdmin = work =>
  withConnection(siblingDatabase(localDatabaseUrl(), 'postgres'), work);

/**
 * An empty database with an owner of its own. A superuser passes every row
 * rule and grant, so tests never run as one.
 */
export async function createTestDatabase() {
  const name = `fluebook_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(siblingDatabase(localDatabaseUrl(), name));
  url.username = name;
  url.password = randomBytes(16).toString('hex');

  await asAdmin(async client => {
    await ensureRoles(client);
    await client
      .query(
        `create role ${name} login createdb password '${url.password}'
         in role fluebook_engineer, fluebook_dispatch`,
      )
      .catch(error => {
        throw new SetupError(
          `Can't create a login for the tests (${error.message}).\nSet DATABASE_URL to a login with CREATEDB and CREATEROLE.`,
        );
      });
  });
  await createDatabase(url.href);

  const fromOutside = (text: string) =>
    withConnection(siblingDatabase(url.href, 'postgres'), client =>
      client.query(text),
    );
  const cutConnections = () =>
    fromOutside(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = '${name}' and usename = '${name}'`,
    );
  const goDown = async () => {
    await fromOutside(`alter database ${name} allow_connections false`);
    await cutConnections();
  };

  return {
    url: url.href,
    cutConnections,
    goDown,
    comeBack: () =>
      fromOutside(`alter database ${name} allow_connections true`),
    async drop() {
      await goDown();
      await fromOutside(`drop database ${name}`);
      await asAdmin(client => client.query(`drop role ${name}`));
    },
  };
}
