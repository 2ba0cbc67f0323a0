import { parseOrRefuse, type Job, type Refusal } from '@fluebook/contract';
import type { z } from 'zod';
import type { Send } from '../api/client';
import type { FileStore } from '../device';

export interface DeliveryTools {
  send: Send;
  files: FileStore;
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
  photoFile?: string;
  /** Goes ahead of every other change. */
  urgent?: boolean;

  /** What later changes lack until this one lands. `job` is as the server has it. */
  gives?(job: Job | undefined): string[];
  /** It cannot succeed without these, so it is discarded along with their giver. */
  needs?: string[];
  /** It waits for these, but is still worth sending if their giver is discarded. */
  awaits?: string[];

  /** The rule to apply before it is saved, given the jobs as the engineer sees them. */
  refuse?(jobs: ReadonlyMap<string, Job>): Refusal | null;
  /** Its effect on the job. Applying it twice must be the same as applying it once. */
  apply?(job: Job): Job;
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
