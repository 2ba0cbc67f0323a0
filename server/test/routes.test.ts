import { randomUUID } from 'node:crypto';
import { errorReplySchema, SERVER_TIME_HEADER } from '@fluebook/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome } from '../../test/support/http';
import { newEmail, newPassword } from '../../test/support/roster';
import { stackForFile } from '../../test/support/stackForFile';
import { buildApp } from '../src/app';

const stack = await stackForFile();
const { api, job } = await stack.engineerWithJob();

const routes = [];
await buildApp(stack.context, app =>
  app.addHook('onRoute', ({ method, url, config, schema }) => {
    routes.push({
      method,
      url,
      path: url.replace(/:\w+/, job.id),
      isPublic: Boolean(config?.public),
      fields: Object.keys(schema?.body?.shape ?? {}),
    });
  }),
);
const writes = routes.filter(
  ({ method }) => method !== 'GET' && method !== 'HEAD',
);

test('these routes, and no others, are public', () => {
  const open = routes.filter(
    ({ isPublic, method, url }) =>
      isPublic && method !== 'HEAD' && !url.startsWith('/assets/'),
  );
  expect(open.map(({ method, url }) => `${method} ${url}`).sort()).toEqual([
    'GET /health',
    'GET /reset/:token',
    'GET /track/:token',
    'GET /track/:token/position',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/refresh',
    'POST /auth/reset',
    'POST /reset/:token',
  ]);
});

test.each(routes.filter(route => !route.isPublic))(
  '$method $url refuses a request without a session',
  async ({ method, path }) => {
    for (const token of ['', newPassword()]) {
      expect((await stack.stranger({ token }).send(method, path)).status).toBe(
        401,
      );
    }
  },
);

test('no route creates an account', async () => {
  const counts = () =>
    stack.sql(
      'select (select count(*) from engineer) as engineers, (select count(*) from auth.credential) as passwords',
    );
  const before = await counts();
  const newcomer = {
    id: randomUUID(),
    email: newEmail(),
    password: newPassword(),
    fullName: 'New Comer',
  };

  for (const path of [
    '/auth/register',
    '/auth/signup',
    '/register',
    '/engineers',
  ]) {
    expect(outcome(await api.post(path, newcomer))).toBe('404 not_found');
  }
  for (const { method, path } of writes) {
    await api.send(method, path, newcomer);
  }
  expect(await counts()).toEqual(before);
});

test.each(writes)(
  '$method $url never answers odd input with a 5xx',
  async ({ method, path, fields }) => {
    const value = fc.oneof(
      fc.jsonValue({ stringUnit: 'binary' }),
      fc.constantFrom(
        job.id,
        '\0',
        'a\0@b',
        '\ud800@b',
        1e308,
        '0000-01-01T00:00:00Z',
        new Date().toISOString(),
      ),
    );
    const body = fc.oneof(
      fc.jsonValue(),
      fc.record(Object.fromEntries(fields.map(field => [field, value]))),
    );
    await fc.assert(
      fc.asyncProperty(body, async input => {
        const reply = await api.send(method, path, JSON.stringify(input), {
          'content-type': 'application/json',
        });
        expect(reply.status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);

const json = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', '/auth/login', '{"email":', json, 400, /not valid JSON/],
  ['no body', '/auth/login', undefined, json, 400, /Enter your e-mail address/],
  [
    'a body over 1 MB',
    '/auth/login',
    `"${'x'.repeat(1_100_000)}"`,
    json,
    413,
    /1 MB/,
  ],
  ['a form', '/auth/login', new URLSearchParams({ a: 'b' }), {}, 415, /format/],
  ['a broken address', '/jobs/%E0%A4%A/events', '{}', json, 400, /understood/],
  ['an id that is no UUID', '/jobs/7/events', '{}', json, 400, /UUID/],
  [
    'huge headers',
    '/auth/login',
    '{}',
    { 'x-padding': 'x'.repeat(20_000) },
    400,
    /understood/,
  ],
  ['an unknown address', '/nowhere', '{}', json, 404, /nothing/],
])(
  '%s gets a clear refusal that is marked as ours',
  async (_, path, body, headers, status, message) => {
    const reply = await api.send('POST', path, body, headers);
    expect(reply.status).toBe(status);
    expect(errorReplySchema.parse(reply.body).message).toMatch(message);
    expect(Date.parse(reply.headers.get(SERVER_TIME_HEADER))).not.toBeNaN();
  },
);

test('a refusal names each field at fault', async () => {
  expect(
    (await api.post('/auth/login', { email: 'sam', password: '' })).body.fields,
  ).toEqual({
    email: 'Enter an address like name@example.com.',
    password: 'Enter your password.',
  });
});
