export type Unsubscribe = () => void;

/** A hint from the system. Only a request shows whether the API can be reached. */
export interface Connectivity {
  /** Reports the state once it is known, and each change after that. */
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}

export interface PushMessage {
  title: string;
  body?: string;
}

export interface PushService {
  register(engineerId: string): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface CrashReports {
  capture(error: unknown): void;
}
