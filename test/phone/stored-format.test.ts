import { expect, test } from 'vitest';
import { createClient } from '../../src/services/api/client';
import { postLogin } from '../../src/services/api/endpoints/auth.api';
import * as kinds from '../../src/services/sync/changes';
import { createMemoryApi } from '../memory-api';
import { unreachable } from '../memory-api/faults';
import { jpeg } from '../support/samples';
import { createPhone } from './phone';
// What release 1.0 left on a phone. Phones still hold this, so it is never
// edited: a release that stores anything new adds a file beside it.
import v1 from './stored-formats/v1.json';
import { createVirtualClock, MINUTE } from './virtualClock';

const storedIn = (shelf: string) =>
  Object.entries(v1.keyValues)
    .filter(([key]) => key.includes(`/${shelf}/`))
    .map(([, value]) => value);

const queued = (kind: string) =>
  storedIn('queue')
    .filter(entry => entry.kind === kind)
    .map(({ payload }) => payload);

/** That phone, opened by this release with no signal. */
async function updatedPhone() {
  const clock = createVirtualClock(v1.closedAt);
  const api = createMemoryApi(clock);
  const engineer = api.addEngineer({ id: v1.engineerId });
  const jobs = v1.jobsOnServer.map(job => api.addJob(engineer, job));
  const { accessToken, refreshToken } = await postLogin(
    createClient(api.network, () => {}).send,
    engineer,
  );

  const phone = createPhone(api.network, clock);
  const { stored } = phone.device;
  stored.secret = JSON.stringify({
    engineerId: engineer.id,
    accessToken,
    refreshToken,
  });
  for (const [key, value] of Object.entries(v1.keyValues)) {
    stored.keyValues.set(key, JSON.stringify(value));
  }
  v1.files.forEach(name => stored.files.set(name, jpeg.toString('base64')));

  api.disrupt(/./, unreachable);
  await phone.launch();
  await clock.pass(MINUTE);
  return { clock, api, phone, jobs };
}

test('every kind of change has a stored sample', () => {
  expect(new Set(storedIn('queue').map(({ kind }) => kind))).toEqual(
    new Set(Object.values(kinds).map(({ kind }) => kind)),
  );
});

test('a v1 phone opens with its session, jobs, queue, drafts, files and journey', async () => {
  const { phone, jobs } = await updatedPhone();
  expect(phone.session.status).toBe('active');
  expect(jobs.map(phone.statusOf)).toEqual([
    'completed',
    'no_access',
    'travelling',
  ]);
  expect(
    phone
      .changes()
      .map(({ change }) => change.kind)
      .join(' '),
  ).toBe(
    'stop-sharing move photo remove-photo photo report move photo record issue photo no-access deletion move',
  );

  const { report, noAccess, record } = phone.work.drafts;
  expect(
    [report, noAccess, record].map(drafts => drafts.get(jobs[2].id)),
  ).toMatchObject(
    ['report', 'no-access', 'record'].map(
      form => storedIn(`${form}-drafts`)[0].values,
    ),
  );
  expect(phone.storedFiles()).toEqual(v1.files);
  expect(phone.sharingState()).toBe('no_link');
});

test('a v1 phone’s queue drains with all that it held', async () => {
  const { clock, api, phone, jobs } = await updatedPhone();
  api.heal();
  await clock.pass(2 * MINUTE);
  expect(phone.storedKeys(/queue/)).toEqual([]);

  const visits = jobs.map(api.visitOf);
  expect(jobs.flatMap(job => job.events)).toMatchObject(
    [...queued('move'), ...queued('no-access')]
      .map(({ id, at }) => ({ id, at }))
      .sort((a, b) => a.at.localeCompare(b.at)),
  );
  expect(queued('photo')).toMatchObject(visits.flatMap(visit => visit.photos));
  expect(visits[0]).toMatchObject({
    report: queued('report')[0],
    record: queued('record')[0],
    certificate: { serial: 'MH-2027-000001' },
  });
  expect(visits[1].noAccess).toMatchObject(queued('no-access')[0]);
  expect(api.landed(/end$|DELETE|deletion/)).toMatchObject([
    { id: queued('stop-sharing')[0].id },
    { id: queued('remove-photo')[0].id },
    { body: queued('deletion')[0] },
  ]);
  expect(api.linksOf(jobs[2])).toEqual(['live']);
});
