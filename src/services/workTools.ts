import type { Send } from './api/client';
import type { Device } from './device';
import type { Observable } from './observable';
import type { EngineerLine } from './session/types';
import type { EngineerStorage } from './storage/storage.service';
import type { Clock } from './timing';

/** What each of a signed-in engineer's services is built from. */
export interface WorkTools {
  device: Device;
  clock: Clock;
  /** The API without a session. */
  client: { send: Send; online: Observable<boolean> };
  line: EngineerLine;
  storage: EngineerStorage;
  serverTime(): Date;
  report(error: unknown): void;
}
