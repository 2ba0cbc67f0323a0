import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { tally, times } from '../../test/support/http';
import { stackForFile } from '../../test/support/stackForFile';

const stack = await stackForFile();
const statesOf = async engineer =>
  (
    await stack.office.sql(
      'select state from deletion_request where engineer_id = $1 order by created_at',
      [engineer.id],
    )
  ).map(row => row.state);

test('requests sent at once open one, and resending any after it closes opens none', async () => {
  const { api, engineer } = await stack.engineerWithJob();
  const ids = [randomUUID(), randomUUID()];
  const sendAll = () =>
    times(8, index => api.post('/deletion-requests', { id: ids[index % 2] }));

  expect(tally(await sendAll())).toEqual({ 200: 8 });
  expect(await statesOf(engineer)).toEqual(['open']);

  await stack.office.sql(`update deletion_request set state = 'done'`);
  await sendAll();
  expect(await statesOf(engineer)).toEqual(['done']);

  await api.post('/deletion-requests', { id: randomUUID() });
  expect(await statesOf(engineer)).toEqual(['done', 'open']);
});
