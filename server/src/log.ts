import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { codeOf } from './setupError';

/** PostgreSQL quotes the offending value in its messages, so those are left out. */
function describeError(error: unknown): object {
  if (error instanceof pg.DatabaseError) {
    const { code, constraint, table, routine } = error;
    return { type: 'DatabaseError', code, constraint, table, routine };
  }
  return error instanceof Error
    ? {
        code: codeOf(error),
        stack: error.stack,
        cause: error.cause ? describeError(error.cause) : undefined,
      }
    : { type: typeof error };
}

export const createLog = (destination?: DestinationStream): Logger =>
  pino({ base: null, serializers: { err: describeError } }, destination);
