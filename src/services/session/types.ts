import type { Account } from '@fluebook/contract';
import type { Send } from '../api/client';
import type { Observable } from '../observable';
import type { Dismissal, Vault } from './vault';

/** One engineer's line to the API. It never sends under anyone else's session. */
export interface EngineerLine {
  engineerId: string;
  send: Send;
  isSignedIn(): boolean;
}

/** What the session needs to know of an engineer's jobs, drafts and queue. */
export interface SessionWork {
  unsent: Observable<number>;
  resume(): void;
  stop(): void;
  /** The last requests of a session that is being signed out. */
  takeLeave(send: Send): Promise<void>;
}

/** The engineer whose phone this is. An expired session keeps their work open. */
export interface Occupant<Work> {
  status: 'active' | 'expired';
  account: Account;
  work: Work;
}

export type SessionState<Work> =
  | { status: 'signed_out'; dismissal?: Dismissal }
  | Occupant<Work>;

export interface SessionTools<Work> {
  send: Send;
  vault: Vault;
  openWork(line: EngineerLine): Promise<Work>;
  wipeCaches(): Promise<void>;
  report(error: unknown): void;
}
