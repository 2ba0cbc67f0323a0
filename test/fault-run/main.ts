import { once } from 'node:events';
import { exitWithAdvice } from '../../server/src/setupError';
import { times } from '../support/http';
import { prepareGround, until } from '../support/stack';
import { checksOf } from './checks';
import { hireEngineer, JOBS_EACH, PATIENCE_SECONDS } from './engineer';
import { inflictFaults } from './faults';
import { createServers } from './servers';

const ENGINEERS = 20;
const JOBS = ENGINEERS * JOBS_EACH;

const ground = await prepareGround().catch(exitWithAdvice);
const servers = createServers(ground);

async function run() {
  await servers.add();
  await servers.add();
  const engineers = await times(ENGINEERS, number =>
    hireEngineer(ground, servers.network, number),
  );
  console.log(`${ENGINEERS} engineers begin ${JOBS} jobs on two servers`);

  const reach = share =>
    until(
      () => engineers.flatMap(({ done }) => done).length >= share * JOBS,
      'the day to go on',
      PATIENCE_SECONDS,
    );
  await Promise.all([
    ...engineers.map(engineer => engineer.workDay()),
    inflictFaults(ground, servers, reach),
  ]);

  console.log('The queues have drained. Mail can take three minutes more');
  await until(
    async () => (await ground.sql('select from mail_queue.jobs')).length === 0,
    'the mail queue',
    PATIENCE_SECONDS,
  );
  console.log({ ...servers.counts, mails: ground.inbox.mail.length });

  for (const [claim, check] of Object.entries(
    await checksOf(ground, servers, engineers),
  )) {
    try {
      await check();
      console.log(`ok      ${claim}`);
    } catch (error) {
      console.error(`FAILED  ${claim}\n${error.message}`);
      process.exitCode = 1;
    }
  }
}

const interruption = once(process, 'SIGINT').then(() => {
  throw new Error('Interrupted');
});

try {
  await Promise.race([run(), interruption]);
} catch (error) {
  console.error(error);
  process.exitCode = 1;
} finally {
  await servers.killAll();
  await ground.close();
}
// The phones' timers would keep the process alive.
process.exit();
