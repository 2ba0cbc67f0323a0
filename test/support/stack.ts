import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { sampleCompany } from '../../dev/company';
import { startInbox } from '../../dev/inbox';
import { openOffice } from '../../dev/office';
import { openDatabase } from '../../server/src/database/database';
import { migrate } from '../../server/src/database/migrations';
import { readSettings } from '../../server/src/settings';
import { startServer } from '../../server/src/start';
import { createTestDatabase } from './database';
import { caller } from './http';
import { rosterTools } from './roster';
import { visitTools } from './visits';

export async function until(check, what = 'a condition', seconds = 30) {
  const deadline = Date.now() + seconds * 1000;
  while (!(await check())) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}`);
    }
    await sleep(25);
  }
}

/** All that a server needs around it: a migrated database, an inbox and a media folder. */
export async function prepareGround({ smtp = {} } = {}) {
  const postgres = await createTestDatabase();
  await migrate(postgres.url).catch(async error => {
    await postgres.drop();
    throw error;
  });
  const database = openDatabase(postgres.url);
  const office = await openOffice(postgres.url);
  const inbox = await startInbox(smtp);
  const mediaDir = await mkdtemp(join(tmpdir(), 'fluebook-media-'));

  return {
    ...rosterTools(office, database.sql),
    postgres,
    database,
    sql: database.sql,
    office,
    inbox,
    mediaDir,

    async environment() {
      const port = await getPort({ host: '127.0.0.1' });
      return {
        ...sampleCompany,
        DATABASE_URL: postgres.url,
        MEDIA_DIR: mediaDir,
        SMTP_URL: inbox.url,
        PORT: String(port),
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        TRUST_PROXY: '127.0.0.1',
      };
    },

    /** An address's mail, once the mail queue has emptied. */
    async mailTo(address: string) {
      await until(
        async () =>
          (await database.sql('select from mail_queue.jobs')).length === 0,
        'the mail queue',
      );
      return inbox.mail.filter(mail => mail.to.includes(address));
    },

    async close() {
      await Promise.all([database.close(), office.close(), inbox.stop()]);
      await Promise.all([
        postgres.drop(),
        rm(mediaDir, { recursive: true, force: true }),
      ]);
    },
  };
}

export async function signInAt(url: string, { email, password }) {
  const { body: grant } = await caller(url).post('/auth/login', {
    email,
    password,
  });
  if (!grant.accessToken) {
    throw new Error(`Could not sign in: ${grant.code}`);
  }
  const api = caller(url, { token: grant.accessToken });
  return { ...api, ...visitTools(api), grant };
}

/** The real server in this process, on ground of its own. */
export async function startStack({
  env = {},
  now = undefined,
  smtp = {},
} = {}) {
  const ground = await prepareGround({ smtp });
  const logLines: string[] = [];
  const instances = [];

  async function startInstance(overrides = {}) {
    const settings = readSettings({
      ...(await ground.environment()),
      ...env,
      ...overrides,
    });
    const instance = await startServer(settings, {
      now,
      logTo: { write: line => logLines.push(line) },
    });
    instances.push(instance);
    return instance;
  }

  const { url, context } = await startInstance();
  return {
    ...ground,
    url,
    context,
    logLines,
    startInstance,
    stranger: (options?) => caller(url, options),
    signIn: engineer => signInAt(url, engineer),

    /** A signed-in engineer with one job. */
    async engineerWithJob(columns = {}) {
      const engineer = await ground.addEngineer();
      const job = await ground.addJob(engineer, columns);
      return { engineer, job, api: await signInAt(url, engineer) };
    },

    /** Asks for a reset, and gives the path of the link that is mailed. */
    async resetPath({ email }) {
      await caller(url).post('/auth/reset', { email });
      return (await ground.mailTo(email)).at(-1).text.match(/\/reset\/\S+/)[0];
    },

    async close() {
      await Promise.all(instances.map(instance => instance.close()));
      await ground.close();
    },
  };
}
