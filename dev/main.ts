import { createWriteStream, mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { migrate } from '../server/src/database/migrations';
import { readSettings } from '../server/src/settings';
import { exitWithAdvice, SetupError } from '../server/src/setupError';
import { startServer } from '../server/src/start';
import { sampleCompany } from './company';
import { ensureDatabase, localDatabaseUrl } from './database';
import { startHost } from './host';
import { startInbox } from './inbox';
import { logins } from './logins';
import { openOffice } from './office';
import { officeActions } from './officeDesk';
import { claimForDevelopment, seed } from './seed';

const dataFolder = fileURLToPath(new URL('.data', import.meta.url));
const freePort = (port: number) => getPort({ port, host: '127.0.0.1' });

async function choosePort() {
  const port = Number(process.env.DEV_PORT || 3000);
  if ((await freePort(port).catch(() => undefined)) !== port) {
    throw new SetupError(
      `Can't use port ${
        process.env.DEV_PORT || port
      }. Set DEV_PORT to a free one.`,
    );
  }
  return port;
}

async function main() {
  const port = await choosePort();
  const apiPort = await freePort(port + 1);

  const databaseUrl = localDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await claimForDevelopment(databaseUrl);
  await migrate(databaseUrl);
  const office = await openOffice(databaseUrl);
  await seed(databaseUrl, office);

  mkdirSync(dataFolder, { recursive: true });
  const inbox = await startInbox();
  const server = await startServer(
    readSettings({
      ...sampleCompany,
      ROUTER_URL: process.env.ROUTER_URL,
      MAP_TILE_URL: process.env.MAP_TILE_URL,
      MAP_ATTRIBUTION: process.env.MAP_ATTRIBUTION,
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: `${dataFolder}/media`,
      SMTP_URL: inbox.url,
      PORT: String(apiPort),
      PUBLIC_URL: `http://localhost:${apiPort}`,
    }),
    { logTo: createWriteStream(`${dataFolder}/server.log`) },
  );
  const actions = officeActions(office, server.context.database.sql);
  const host = await startHost({ port, apiUrl: server.url, inbox, actions });

  async function stop() {
    await Promise.allSettled([host.stop(), server.close()]);
    process.exit();
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  console.log(`
  App, controls and inbox  http://localhost:${port}
  API                      http://localhost:${apiPort}
  Server log               dev/.data/server.log

  Test logins, all with the password: ${logins.busy.password}
${Object.values(logins)
  .map(({ email, note }) => `    ${email.padEnd(34)}${note}`)
  .join('\n')}

  Ctrl-C stops everything.`);
}

await main().catch(exitWithAdvice);
