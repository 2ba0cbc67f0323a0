import { withConnection } from '../server/src/database/connection';
import { readDatabaseUrl } from '../server/src/settings';
import { codeOf, SetupError } from '../server/src/setupError';

export const localDatabaseUrl = () =>
  readDatabaseUrl({
    DATABASE_URL:
      process.env.DATABASE_URL ||
      'postgres://postgres:postgres@localhost:5432/fluebook_dev',
  });

/** The same server and login, with another database. */
export function siblingDatabase(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

export const createDatabase = (url: string) =>
  withConnection(siblingDatabase(url, 'postgres'), async client => {
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await client
      .query(
        `create database ${client.escapeIdentifier(
          name,
        )} encoding 'UTF8' template template0`,
      )
      .catch((error: Error) => {
        throw new SetupError(
          `Can't create the database ${name} (${error.message}).\nSet DATABASE_URL to a login with CREATEDB and CREATEROLE.`,
        );
      });
  });

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await withConnection(url, async () => {});
  } catch (error) {
    if (!(error instanceof SetupError) || codeOf(error.cause) !== '3D000') {
      throw error;
    }
    await createDatabase(url);
  }
}
