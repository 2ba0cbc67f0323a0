import type { DestinationStream } from 'pino';
import { buildApp } from './app';
import type { ServerContext } from './context';
import { openDatabase } from './database/database';
import { requireMigrated } from './database/migrations';
import { startHousekeeping } from './housekeeping';
import { createLog } from './log';
import { startMailWorker } from './mail/worker';
import { openMedia } from './media/store';
import type { Settings } from './settings';
import { codeOf, SetupError } from './setupError';

const SHUTDOWN_GRACE_MS = 10_000;

export interface Surroundings {
  now?: () => Date;
  logTo?: DestinationStream;
}

/** One instance: the API, a mail worker and the housekeeping. */
export async function startServer(
  settings: Settings,
  { now = () => new Date(), logTo }: Surroundings = {},
) {
  await requireMigrated(settings.DATABASE_URL);
  const media = await openMedia(settings.MEDIA_DIR);

  const database = openDatabase(settings.DATABASE_URL);
  const context: ServerContext = {
    settings,
    database,
    media,
    now,
    log: createLog(logTo),
  };
  const app = await buildApp(context);
  const { HOST: host, PORT: port } = settings;
  const url = await app.listen({ host, port }).catch(error => {
    throw new SetupError(
      `Can't listen on ${host}:${port} (${codeOf(error)}). Set HOST and PORT.`,
      {
        cause: error,
      },
    );
  });
  const stopMail = startMailWorker(context);
  const stopHousekeeping = startHousekeeping(context);

  async function shutDown() {
    const impatience = setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    );
    await Promise.all([app.close(), stopMail(), stopHousekeeping()]);
    clearTimeout(impatience);
    await database.close();
    context.log.info('stopped');
  }

  let closing: Promise<void> | undefined;
  return { url, context, close: () => (closing ??= shutDown()) };
}
