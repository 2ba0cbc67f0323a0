import {
  Refusal,
  usualMessage,
  type ErrorCode,
  type ErrorReply,
} from '@fluebook/contract';
import { DeviceFault } from '../device';

const CANNOT_REACH =
  "Can't reach the server. Check your connection and try again.";

/** No reply, or one that is not our API's. */
export class Unreachable extends Error {
  constructor() {
    super(CANNOT_REACH);
  }
}

/** Our API's own answer that a request did not succeed. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    reply: ErrorReply,
    readonly retryAfterMs = 0,
  ) {
    super(
      reply.code === 'internal' || reply.code === 'unavailable'
        ? CANNOT_REACH
        : reply.message,
    );
    this.code = reply.code;
  }
}

/**
 * The request has no session to go under: it has ended or been replaced, or
 * its refresh got no verdict. This says nothing about the request itself.
 */
export class NoAccess extends Error {
  constructor(message = usualMessage('session_ended')) {
    super(message);
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]) =>
  error instanceof ApiError && codes.some(code => code === error.code);

/** A `catch` handler for a refusal that leaves things as they were wanted. */
export const ignoring = (code: ErrorCode) => (error: unknown) => {
  if (!hasCode(error, code)) {
    throw error;
  }
};

/** Whether sending the same thing again would get the same answer. */
export const isRejection = (error: unknown) =>
  error instanceof ApiError &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

/** Whether an error is one that we foresaw, and so has a message fit to show. */
export const isExpected = (error: unknown): error is Error =>
  [ApiError, Unreachable, NoAccess, Refusal, DeviceFault].some(
    kind => error instanceof kind,
  );

export const messageFor = (error: unknown) =>
  isExpected(error) ? error.message : 'Something went wrong. Try again.';
