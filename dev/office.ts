import { withConnection } from '../server/src/database/connection';
import { createPool } from '../server/src/database/database';
import { joinRole } from '../server/src/database/roles';

/** Writes to the database as the dispatch system does, with its role and no more. */
export async function openOffice(connectionString: string) {
  await withConnection(connectionString, client =>
    joinRole(client, 'fluebook_dispatch'),
  );
  const pool = createPool({
    connectionString,
    options: '-c role=fluebook_dispatch',
    max: 4,
  });

  const sql = async (text: string, values?: unknown[]) =>
    (await pool.query(text, values)).rows;

  async function insert(
    table: string,
    row: Record<string, unknown>,
  ): Promise<string> {
    const columns = Object.keys(row);
    const [{ id }] = await sql(
      `insert into ${table} (${columns}) values (${columns.map(
        (_, index) => `$${index + 1}`,
      )}) returning id`,
      Object.values(row),
    );
    return id;
  }

  return { sql, insert, close: () => pool.end() };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;
