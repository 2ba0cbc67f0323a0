import { expect, onTestFinished, test } from 'vitest';
import { caller } from '../../test/support/http';
import { spawnServer } from '../../test/support/serverProcess';
import { prepareGround } from '../../test/support/stack';

test.each([
  ['is being sent', undefined],
  ['is being refused', new Error('Busy')],
])(
  'the server outlives a database that goes down while a mail %s',
  async (_, refusal) => {
    let outage;
    const ground = await prepareGround({
      smtp: {
        onMailFrom(_address, _session, answer) {
          if (outage) {
            return answer();
          }
          outage = ground.postgres.goDown().then(() => answer(refusal));
        },
      },
    });
    onTestFinished(ground.close);
    const [first, later] = [
      await ground.addEngineer(),
      await ground.addEngineer(),
    ];
    const server = await spawnServer(await ground.environment());
    onTestFinished(() => server.stop());
    const askForReset = ({ email }) =>
      caller(server.url).post('/auth/reset', { email });

    await askForReset(first);
    await server.prints(/the mail worker stopped/);
    await ground.postgres.comeBack();
    await askForReset(later);
    await expect
      .poll(() => ground.inbox.mail.flatMap(mail => mail.to))
      .toContain(later.email);
  },
);
