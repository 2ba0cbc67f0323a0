import pg from 'pg';

/** Runs one parameterised statement. Its text must be fixed, since it is prepared. */
export type Sql = <Row extends object = object>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

type Work<T> = (sql: Sql) => Promise<T>;

export interface Database {
  /** As the server's own login, outside the row rules. */
  sql: Sql;
  transaction<T>(work: Work<T>): Promise<T>;
  /** One transaction as `fluebook_engineer`, under that engineer's row rules. */
  asEngineer<T>(engineerId: string, work: Work<T>): Promise<T>;
  /** The same with a transaction for each statement, which takes one round trip and not three. */
  sqlAsEngineer(engineerId: string): Sql;
  close(): Promise<void>;
}

export class DatabaseOutage extends Error {
  constructor(cause: unknown) {
    super('PostgreSQL did not answer', { cause });
  }
}

export const violates = (error: unknown, constraint: RegExp) =>
  error instanceof pg.DatabaseError && constraint.test(error.constraint ?? '');

/** For a statement that always gives a row. */
export function only<Row>([row]: Row[]): Row {
  if (!row) {
    throw new Error('The statement gave no row');
  }
  return row;
}

const types = new pg.TypeOverrides();
const { DATE, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTime: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
// As a Date, a day is local midnight, which prints as the day before in summer.
types.setTypeParser(DATE, day => day);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, time => parseTime(time).toISOString());

// A broken connection fails its queries, and the pool replaces it.
const ignoreBrokenConnection = () => {};

export function createPool(config: pg.PoolConfig): pg.Pool {
  return new pg.Pool({
    application_name: 'fluebook',
    connectionTimeoutMillis: 5_000,
    query_timeout: 15_000,
    idle_in_transaction_session_timeout: 60_000,
    ...config,
  })
    .on('error', ignoreBrokenConnection)
    .on('connect', client => client.on('error', ignoreBrokenConnection));
}

/** SQLSTATE classes: connection lost, out of resources, shutting down. */
const OUTAGE_CODE = /^(08|53|57)/;

const statementNames = new Map<string, string>();

function sqlOn(client: pg.PoolClient): Sql {
  return async (text, values) => {
    const name = statementNames.get(text) ?? `s${statementNames.size}`;
    statementNames.set(text, name);
    try {
      return (await client.query({ name, text, values })).rows;
    } catch (error) {
      throw error instanceof pg.DatabaseError &&
        !OUTAGE_CODE.test(error.code ?? '')
        ? error
        : new DatabaseOutage(error);
    }
  };
}

const becomeEngineer = (sql: Sql, engineerId: string) =>
  sql(
    `select set_config('role', 'fluebook_engineer', true), set_config('app.engineer_id', $1, true)`,
    [engineerId],
  );

export function openDatabase(connectionString: string): Database {
  const pool = createPool({ connectionString, types, pipeline: true });

  async function connected<T>(work: Work<T>): Promise<T> {
    const client = await pool.connect().catch(error => {
      throw new DatabaseOutage(error);
    });
    let broken = false;
    try {
      return await work(sqlOn(client));
    } catch (error) {
      broken = error instanceof DatabaseOutage;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const transaction = <T>(work: Work<T>, prepare?: Work<unknown>) =>
    connected(async sql => {
      try {
        await Promise.all([sql('begin'), prepare?.(sql)]);
        const result = await work(sql);
        await sql('commit');
        return result;
      } catch (error) {
        if (!(error instanceof DatabaseOutage)) {
          await sql('rollback');
        }
        throw error;
      }
    });

  return {
    sql: (text, values) => connected(sql => sql(text, values)),
    transaction,
    asEngineer: (engineerId, work) =>
      transaction(work, sql => becomeEngineer(sql, engineerId)),
    sqlAsEngineer:
      engineerId =>
      <Row extends object>(text: string, values?: unknown[]) =>
        connected(async sql => {
          // After a failure the rest fail too, and the commit rolls back.
          const [, , rows] = await Promise.all([
            sql('begin'),
            becomeEngineer(sql, engineerId),
            sql<Row>(text, values),
            sql('commit'),
          ]);
          return rows;
        }),
    close: () => pool.end(),
  };
}
