import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { describeApi } from '../../server/src/http/openapi';
import { stackForFile } from '../support/stackForFile';

const stack = await stackForFile();

test('the OpenAPI document is up to date: `npm run openapi` rewrites it', async () => {
  expect(JSON.parse(await readFile('docs/openapi.json', 'utf8'))).toEqual(
    await describeApi(),
  );
});

test('the office’s page of SQL runs as written, with the dispatch role', async () => {
  for (const [, statements] of (
    await readFile('docs/office.md', 'utf8')
  ).matchAll(/```sql\n(.*?)```/gs)) {
    await stack.office.sql(statements);
  }
  expect(
    await stack.office.sql(
      'select reference, status, active, phone from job join engineer on engineer.id = engineer_id',
    ),
  ).toEqual([
    { reference: 'J-10482', status: 'cancelled', active: false, phone: '' },
  ]);
});
