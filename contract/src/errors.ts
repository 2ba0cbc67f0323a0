import { z } from 'zod';
import { fieldMessages, type FieldMessages } from './fields';

/** Every error of the API: its stable code, HTTP status and usual message. */
export const errorCatalogue = {
  invalid_request: [400, 'The request could not be understood.'],
  not_a_jpeg: [400, "The picture isn't a whole JPEG. Take it again."],
  unauthenticated: [401, 'Sign in to continue.'],
  not_on_roster: [401, "This account isn't on the engineer roster."],
  wrong_password: [401, "That password isn't right. Try again or reset it."],
  session_ended: [401, 'Your session has ended. Sign in again.'],
  not_found: [404, 'There is nothing at this address.'],
  job_not_found: [404, 'This job is no longer assigned to you.'],
  sharing_not_found: [404, 'That journey is not one that you are sharing.'],
  photo_not_found: [404, "That picture isn't on the server."],
  record_not_found: [404, "That gas safety record isn't on the server."],
  request_timeout: [408, 'The request took too long to arrive.'],
  id_taken: [409, 'That id already belongs to a different change.'],
  move_not_allowed: [409, "The job can't move to that status."],
  job_cancelled: [409, 'The office has cancelled this job.'],
  another_job_active: [409, 'Finish your current job before starting another.'],
  not_travelling: [
    409,
    'Your location is shared only while you travel to a job.',
  ],
  sharing_ended: [409, 'Sharing has ended for this journey.'],
  too_many_photos: [
    409,
    'The visit has as many of these photos as it can take.',
  ],
  photo_locked: [
    409,
    "This picture is part of finished work, so it can't be removed.",
  ],
  report_completed: [
    409,
    "The visit is completed, so its report can't be changed.",
  ],
  record_issued: [409, "This record has been issued, so it can't be changed."],
  visit_not_completed: [409, 'Complete the visit before issuing its record.'],
  registration_expired: [409, 'Your registration has expired.'],
  photo_too_large: [413, 'The picture is larger than 10 MB.'],
  too_large: [413, 'The request is larger than 1 MB.'],
  unsupported_type: [
    415,
    'The request is not in a format that this route takes.',
  ],
  visit_incomplete: [422, 'The visit report is not finished.'],
  photo_missing: [422, "The photo of the property hasn't reached the server."],
  record_incomplete: [422, 'The gas safety record is not finished.'],
  too_many_attempts: [429, 'Too many attempts. Try again later.'],
  internal: [500, 'Something went wrong on the server. Try again shortly.'],
  unavailable: [503, 'The server is unavailable. Try again shortly.'],
  storage_failed: [
    507,
    "The server couldn't store the file. Its disk may be full: tell the office.",
  ],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof errorCatalogue;

export const usualMessage = (code: ErrorCode): string =>
  errorCatalogue[code][1];

/** `code` is open-ended, so that an installed app reads a newer server's errors. */
export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

interface RefusalDetails {
  message?: string;
  fields?: FieldMessages;
  retryAfterSeconds?: number;
}

/** A rule's "no", with a message fit to show. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: FieldMessages;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, details: RefusalDetails = {}) {
    const [status, message] = errorCatalogue[code];
    super(details.message ?? message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A refusal that leads with the first of the problems, or null if there are none. */
export function refuseProblems(
  code: ErrorCode,
  fields: FieldMessages,
): Refusal | null {
  const [message] = Object.values(fields);
  return message ? new Refusal(code, { message, fields }) : null;
}

/** Throws a rule's refusal, if it gave one. */
export function enforce(refusal: Refusal | null | undefined): void {
  if (refusal) {
    throw refusal;
  }
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  if (error) {
    throw new Refusal('invalid_request', {
      message: error.issues[0]?.message,
      fields: fieldMessages(error),
    });
  }
  return data;
}
