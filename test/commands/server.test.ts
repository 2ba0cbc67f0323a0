import { readdir, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { caller, outcome } from '../support/http';
import { noisyJpeg, samplePhoto } from '../support/samples';
import { runEntry, spawnServer } from '../support/serverProcess';
import { prepareGround, signInAt } from '../support/stack';

const ground = await prepareGround();
afterAll(ground.close);

async function start(overrides = {}, options?) {
  const server = await spawnServer(
    { ...(await ground.environment()), ...overrides },
    options,
  );
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('it asks for a migration, two of which can run at once, and then serves an empty roster and stops cleanly', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const env = { ...(await ground.environment()), DATABASE_URL: database.url };
  const early = runEntry('server/src/main.ts', env);
  expect(await early.exited).toBe(1);
  expect(early.output).toContain('npm run migrate');

  expect(
    await Promise.all(
      [1, 2].map(
        () =>
          runEntry('server/src/migrate.ts', { DATABASE_URL: database.url })
            .exited,
      ),
    ),
  ).toEqual([0, 0]);
  const server = await start(env);
  expect(outcome(await caller(server.url).get('/health'))).toBe('204');
  expect(await server.stop()).toBe(0);
  expect(server.output).toContain('stopped');
});

test('with no settings, it names each one that it needs', async () => {
  const run = runEntry('server/src/main.ts', {});
  expect(await run.exited).toBe(1);
  expect(run.output).toMatch(
    /DATABASE_URL is not set.*MEDIA_DIR.*PUBLIC_URL.*SMTP_URL.*SERIAL_PREFIX/s,
  );
  expect(run.output).not.toMatch(/\n\s+at /);
});

test('with a certificate, it speaks TLS and nothing else', async () => {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: 'localhost' }],
    { keySize: 2048, algorithm: 'sha256' },
  );
  const pem = join(ground.mediaDir, 'tls.pem');
  await writeFile(pem, `${cert}\n${key}`);
  const { url } = await start({
    TLS_CERT_FILE: pem,
    TLS_KEY_FILE: pem,
    PUBLIC_URL: 'https://fluebook.example',
    TRUST_PROXY: '',
  });

  const reply = await new Promise((resolve, reject) =>
    get(
      `${url.replace('http', 'https')}/health`,
      { ca: cert, servername: 'localhost' },
      resolve,
    ).on('error', reject),
  );
  expect(reply.statusCode).toBe(204);
  expect(reply.headers['strict-transport-security']).toMatch(/max-age/);
  await expect(caller(url).get('/health')).rejects.toThrow();
});

test('a disk that fills during an upload gives a clear error, keeps no part of it, and stops nothing else', async () => {
  const { url } = await start({}, { fileBlocks: 2000 });
  const engineer = await ground.addEngineer();
  const job = await ground.addJob(engineer);
  const api = await signInAt(url, engineer);

  const refused = await api.upload(
    samplePhoto(job, 'before'),
    await noisyJpeg(2048, 1536, 100),
  );
  expect(outcome(refused)).toBe('507 storage_failed');
  expect(await readdir(join(ground.mediaDir, 'incoming'))).toEqual([]);
  expect(outcome(await api.upload(samplePhoto(job, 'before')))).toBe('200');
  expect(await ground.sql('select from photo')).toHaveLength(1);
});
