import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

/** `reach` waits for that share of the day's jobs, so the faults meet work on a machine of any speed. */
export function inflictFaults({ postgres, inbox }, servers, reach) {
  async function killServers() {
    for (const [share, path] of [
      [0.1, /issue/],
      [0.4, /photos/],
      [0.6, /issue/],
    ]) {
      await reach(share);
      const server = await servers.nextToBeAsked(path);
      await sleep(randomInt(5, 40));
      await servers.kill(server);
      console.log(`Killed a server after a request for ${path}`);
      await servers.add();
    }
  }

  async function cutDatabase() {
    for (const share of [0.05, 0.3, 0.55]) {
      await reach(share);
      for (let cut = 0; cut < 5; cut++) {
        await postgres.cutConnections();
        await sleep(randomInt(100, 500));
      }
      console.log('Cut every database connection five times');
    }
    await postgres.goDown();
    await sleep(3_000);
    await postgres.comeBack();
    console.log('Refused database connections for 3 seconds');
  }

  async function stopMail() {
    await reach(0.15);
    await inbox.stop();
    await sleep(10_000);
    await inbox.start();
    console.log('Took SMTP down for 10 seconds');
  }

  return Promise.all([killServers(), cutDatabase(), stopMail()]);
}
