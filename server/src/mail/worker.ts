import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Task } from 'graphile-worker';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { createPool } from '../database/database';
import { certificateLetter } from '../features/records/letters';
import {
  passwordChangedLetter,
  resetLinkLetter,
} from '../features/reset/letters';
import { trackingLinkLetter } from '../features/travel/letters';
import type { Letter } from './letter';
import { createSender } from './smtp';

/** By the name that `internal.queue_mail` is given. */
const letters: Record<string, Letter> = {
  reset_link: resetLinkLetter,
  password_changed: passwordChangedLetter,
  tracking_link: trackingLinkLetter,
  certificate: certificateLetter,
};

const payloadSchema = z.object({ id: z.string() });

/** Sends queued mail until the function that it returns is called. */
export function startMailWorker(context: ServerContext): () => Promise<void> {
  const { settings, log } = context;
  const send = createSender(settings);

  const taskFor =
    (name: string, letter: Letter): Task =>
    async payload => {
      const { id } = payloadSchema.parse(payload);
      const mail = await letter(context, id);
      const outcome = mail ? await send(mail) : 'skipped';
      log[outcome === 'undeliverable' ? 'warn' : 'info'](
        { letter: name, id, outcome },
        'mail',
      );
    };

  const pgPool = createPool({
    connectionString: settings.DATABASE_URL,
    max: 4,
  });
  const options = {
    pgPool,
    schema: 'mail_queue',
    concurrency: 3,
    noHandleSignals: true,
    // Unbatched, a failure to record a job's outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: [],
    taskList: Object.fromEntries(
      Object.entries(letters).map(([name, letter]) => [
        name,
        taskFor(name, letter),
      ]),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        log.warn(message.split('\n')[0]);
      }
    }),
  };

  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');

  // The runner gives up on some database outages, so it is started again.
  async function keepRunning() {
    while (!stopping.signal.aborted) {
      try {
        const runner = await run({ ...options });
        await Promise.race([runner.promise, stopped]);
        await runner.stop();
      } catch (err) {
        log.warn({ err }, 'the mail worker stopped');
        await Promise.race([sleep(2_000, null, { ref: false }), stopped]);
      }
    }
    await pgPool.end();
  }

  const finished = keepRunning();
  return () => {
    stopping.abort();
    return finished;
  };
}
