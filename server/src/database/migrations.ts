import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { codeOf, SetupError } from '../setupError';
import { withConnection } from './connection';
import { ensureRoles } from './roles';

const dir = fileURLToPath(new URL('../../migrations', import.meta.url));
const migrationsTable = 'fluebook_migration';
const quiet = () => {};

/** Brings the database up to date, and gives the names of the steps that it took. */
export const migrate = (connectionString: string) =>
  withConnection(connectionString, async dbClient => {
    const { rows } = await dbClient.query(
      `select current_setting('server_version_num')::int >= 150000
          and current_setting('server_encoding') = 'UTF8'
          and has_database_privilege(current_database(), 'create')
          and has_schema_privilege('public', 'create') as fit`,
    );
    if (!rows[0].fit) {
      throw new SetupError(
        'DATABASE_URL must name a UTF8 database on PostgreSQL 15 or later, and a login that owns it.',
      );
    }
    await ensureRoles(dbClient);
    // Held until this connection closes, so that two runs take turns.
    await dbClient.query(`select pg_advisory_lock(hashtext($1))`, [
      migrationsTable,
    ]);
    await runMigrations({
      connectionString,
      schema: 'mail_queue',
      logger: new Logger(() => quiet),
    });
    const { runner } = await import('node-pg-migrate');
    const steps = await runner({
      dbClient,
      dir,
      migrationsTable,
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
    return steps.map(step => step.name);
  });

export const requireMigrated = (connectionString: string) =>
  withConnection(connectionString, async client => {
    const { rows } = await client
      .query<{ name: string }>(`select name from ${migrationsTable}`)
      .catch(error => {
        if (codeOf(error) === '42P01') {
          return { rows: [] };
        }
        throw new SetupError(
          'DATABASE_URL must name the login that ran `npm run migrate`.',
        );
      });
    const applied = new Set(rows.map(row => row.name));
    if (
      (await readdir(dir)).some(file => !applied.has(basename(file, '.sql')))
    ) {
      throw new SetupError(
        'The database is not up to date. Run `npm run migrate`.',
      );
    }
  });
