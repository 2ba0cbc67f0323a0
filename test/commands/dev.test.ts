import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { withConnection } from '../../server/src/database/connection';
import { createTestDatabase } from '../support/database';
import { caller } from '../support/http';
import { runEntry } from '../support/serverProcess';
import { prepareGround, signInAt } from '../support/stack';

async function runDev(DATABASE_URL: string) {
  const port = await getPort({ host: '127.0.0.1' });
  const run = runEntry('dev/main.ts', { DATABASE_URL, DEV_PORT: String(port) });
  onTestFinished(() => run.stop('SIGKILL'));
  return Object.assign(run, { url: `http://127.0.0.1:${port}` });
}

test('it serves the app with a login that it prints, stops on Ctrl-C, and seeds nothing twice', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const counts = [];
  for (let round = 0; round < 2; round++) {
    const dev = await runDev(database.url);
    await dev.prints(/Ctrl-C/);
    const [, password, email] = dev.output.match(/password: (.*)\s+(\S+)/);
    const api = await signInAt(`${dev.url}/api`, { email, password });
    expect((await api.get('/jobs')).body.jobs.length).toBeGreaterThan(3);
    expect((await caller(dev.url).get('/')).body).toContain('Fluebook');
    expect(await dev.stop('SIGINT')).toBe(0);
    counts.push(
      (
        await withConnection(database.url, client =>
          client.query('select from job, engineer'),
        )
      ).rowCount,
    );
  }
  expect(counts[1]).toBe(counts[0]);
}, 360_000);

test('it refuses a database that has a roster of its own', async () => {
  const ground = await prepareGround();
  onTestFinished(ground.close);
  await ground.addEngineer();
  const dev = await runDev(ground.postgres.url);
  expect(await dev.exited).toBe(1);
  expect(dev.output).toContain('has a roster of its own');
  expect(await ground.sql('select from engineer')).toHaveLength(1);
});

test('with no server, or the login refused, it says what to set and shows no stack', async () => {
  const database = await createTestDatabase();
  await database.drop();
  for (const url of [
    `postgres://nobody@127.0.0.1:${await getPort({ host: '127.0.0.1' })}/none`,
    database.url,
  ]) {
    const dev = await runDev(url);
    expect(await dev.exited).toBe(1);
    expect(dev.output).toContain('Set DATABASE_URL');
    expect(dev.output).not.toMatch(/\n\s+at /);
  }
});
