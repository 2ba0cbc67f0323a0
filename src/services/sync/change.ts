import {
  parseOrRefuse,
  type Job,
  type Refusal,
  type Visit,
} from '@fluebook/contract';
import type { z } from 'zod';
import type { Send } from '../api/client';
import type { FileStore } from '../device';

export interface DeliveryTools {
  send: Send;
  files: FileStore;
}

/** A job and its visit as the server has them. */
export interface Landed {
  job: Job | undefined;
  visit: Visit;
}

/** The work as the engineer sees it, with the queue laid over it. */
export interface Seen {
  jobs(): ReadonlyMap<string, Job>;
  visitOf(jobId: string): Visit;
}

/**
 * All that the queue, the sender and the sync list know of a change. Changes
 * are tied to one another by tags: what one `gives`, a later one may need.
 */
interface Behaviour {
  /** A change takes the place of a queued one with the same key. */
  key: string;
  jobId?: string;
  title: string;
  /** What was typed or photographed, so that it stays readable if it is rejected. */
  text?: string;
  photoId?: string;
  /** Goes ahead of every other change. */
  urgent?: boolean;

  /** What later changes lack until this one lands. */
  gives?(landed: Landed): string[];
  /** It cannot succeed without these, so it is discarded along with their giver. */
  needs?: string[];
  /** It waits for these, but is still worth sending if their giver is discarded. */
  awaits?: string[];

  /** The rule to apply before it is saved. */
  refuse?(seen: Seen): Refusal | null;
  /** Its effect on the job. Applying it twice must be the same as applying it once. */
  apply?(job: Job): Job;
  /** The same for the job's visit. The reply is given once there is one. */
  applyToVisit?(visit: Visit, reply?: unknown): Visit;
  /** Stays in the visit when rejected, so that it can be put right there. */
  showsIfRejected?: boolean;
  deliver(tools: DeliveryTools): Promise<unknown>;
}

export interface Change extends Behaviour {
  kind: string;
  payload: unknown;
}

export interface ChangeKind<Input = never> {
  (payload: Input): Change;
  kind: string;
  /** Throws a `Refusal` unless the payload is one of this kind's. */
  from(payload: unknown): Change;
}

/** `kind` and the payload's shape are stored on phones, so they are part of the format. */
export function defineChange<Schema extends z.ZodType>(
  kind: string,
  schema: Schema,
  describe: (payload: z.output<Schema>) => Behaviour,
): ChangeKind<z.input<Schema>> {
  const from = (input: unknown): Change => {
    const payload = parseOrRefuse(schema, input);
    return { kind, payload, ...describe(payload) };
  };
  return Object.assign((input: unknown) => from(input), { kind, from });
}
