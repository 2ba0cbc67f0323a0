import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { outcome } from '../../test/support/http';
import { stackForFile } from '../../test/support/stackForFile';

const stack = await stackForFile();
const erase = id => stack.office.sql('select erase_engineer($1)', [id]);

async function wholeDatabase() {
  const tables = await stack.sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'auth')`,
  );
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => stack.sql(`table ${name}`))),
  );
}

test('erasing an engineer removes their contact details, credentials and positions, and keeps what they issued', async () => {
  const engineer = await stack.addEngineer({ phone: '07700 900777' });
  const api = await stack.signIn(engineer);
  const [done, missed, handedOn] = [
    await stack.addJob(engineer, { status: 'completed' }),
    await stack.addJob(engineer),
    await stack.addJob(engineer),
  ];
  await api.signedDraft(done);
  const { serial } = (await api.issue(done)).body;
  await api.logNoAccess(missed, { lat: 53.8123, lng: -1.5432 });
  await api.move(handedOn, 'travelling', { lat: 53.8123, lng: -1.5432 });
  await api.share(handedOn);
  await api.post('/deletion-requests', {
    id: randomUUID(),
    reason: 'Moving abroad',
  });
  await stack.resetPath(engineer);
  const colleague = await stack.engineerWithJob();
  await stack.reassignJob(handedOn, colleague.engineer);
  await colleague.api.move(handedOn, 'on_site', { lat: 53.7777, lng: -1.5 });

  const personal = new RegExp(
    `${engineer.email}|900777|53\\.8123|Moving abroad`,
  );
  expect(await wholeDatabase()).toMatch(personal);
  const colleaguesList = async () =>
    JSON.stringify((await colleague.api.get('/jobs')).body);
  expect(await colleaguesList()).toMatch(personal);
  await erase(engineer.id);
  expect(await colleaguesList()).not.toMatch(personal);
  await erase(engineer.id);

  expect(await wholeDatabase()).not.toMatch(personal);
  expect(await wholeDatabase()).toContain('53.7777');
  for (const table of ['credential', 'session', 'reset_request']) {
    expect(
      await stack.sql(`select from auth.${table} where engineer_id = $1`, [
        engineer.id,
      ]),
    ).toEqual([]);
  }
  expect(
    await stack.office.sql(
      'select serial, engineer_name from gas_safety_record',
    ),
  ).toEqual([{ serial, engineer_name: 'Morgan Tranter' }]);
  expect(await stack.office.sql('select state from deletion_request')).toEqual([
    { state: 'done' },
  ]);
  expect([
    outcome(await api.get('/jobs')),
    outcome(await colleague.api.get('/jobs')),
  ]).toEqual(['401 unauthenticated', '200']);
});

test('a mistyped id is an error, so that nobody believes it was erased', async () => {
  await expect(erase(randomUUID())).rejects.toThrow('no engineer has the id');
});
