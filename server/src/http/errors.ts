import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal, SERVER_TIME_HEADER } from '@fluebook/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseOutage, violates } from '../database/database';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  // Phones make the ids. Each route recognises a resend before it inserts.
  if (violates(error, /_pkey$/)) {
    return new Refusal('id_taken');
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Refusal('invalid_request', {
      message: "The request's body is not valid JSON.",
    });
  }
  const status = error.statusCode ?? 500;
  switch (status) {
    case 413:
      return new Refusal('too_large');
    case 415:
      return new Refusal('unsupported_type');
  }
  if (status < 500) {
    return new Refusal('invalid_request');
  }
  return new Refusal(
    error instanceof DatabaseOutage ? 'unavailable' : 'internal',
  );
}

/** Sets the reply's status for an error, and gives what may be said about it. */
export function refuse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Refusal {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (refusal.retryAfterSeconds) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  reply.code(refusal.status);
  return refusal;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.type('application/json').send(refuse(error, request, reply).toReply());
}

export function answerNotFound(): never {
  throw new Refusal('not_found');
}

/** For a request that never became one: broken HTTP, huge headers or a stall. */
export function answerUnreadable(
  error: { code: string },
  socket: Socket,
): void {
  const refusal = new Refusal(
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? 'request_timeout'
      : 'invalid_request',
  );
  const body = JSON.stringify(refusal.toReply());
  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
        `${SERVER_TIME_HEADER}: ${new Date().toISOString()}`,
        'content-type: application/json',
        `content-length: ${Buffer.byteLength(body)}`,
        'connection: close',
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroySoon();
}
