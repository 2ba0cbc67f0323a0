import type { ServerContext } from '../context';

export interface Recipient {
  name: string;
  address: string;
}

export interface Mail {
  to: Recipient;
  subject: string;
  /** Plain text. The greeting and the company's sign-off are added. */
  paragraphs: string[];
  attachment?: { filename: string; content: Buffer };
}

/** Writes the mail for one queued id, or nothing if it is no longer wanted. */
export type Letter = (
  context: ServerContext,
  id: string,
) => Promise<Mail | undefined>;
