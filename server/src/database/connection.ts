import pg from 'pg';
import { codeOf, SetupError } from '../setupError';

function explain(error: unknown): string {
  const code = codeOf(error);
  if (code === '3D000') {
    return 'The database does not exist. Create it, or set DATABASE_URL to one that does.';
  }
  const problem =
    error instanceof pg.DatabaseError
      ? `PostgreSQL refused the login (${error.message}).`
      : `Can't reach PostgreSQL (${code ?? String(error)}). Is it running?`;
  return `${problem}\nSet DATABASE_URL, like postgres://user:password@localhost:5432/fluebook.`;
}

/** One connection for set-up work. A failure to connect says what to set. */
export async function withConnection<T>(
  connectionString: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  let client: pg.Client;
  try {
    client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 5_000,
    });
    await client.connect();
  } catch (cause) {
    throw new SetupError(explain(cause), { cause });
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
