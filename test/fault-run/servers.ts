import { overHttp } from '../phone/realServer';
import { spawnServer } from '../support/serverProcess';

/** Server processes on one ground, which take requests in turn as behind a load balancer. */
export function createServers(ground) {
  const running = [];
  const counts = { requests: 0, cutOff: 0, serverErrors: 0 };
  /** The last output of each process that stopped by itself. */
  const crashes = [];
  let starting;
  let onRequest;

  async function adapter(request) {
    const server = running[counts.requests++ % running.length];
    const replying = overHttp({ ...request, baseURL: server.url });
    onRequest?.(request, server);
    try {
      const reply = await replying;
      counts.serverErrors += Number(reply.status >= 500);
      return reply;
    } catch (error) {
      counts.cutOff++;
      throw error;
    }
  }

  /** Says whether the server was still taking requests. */
  const retire = server =>
    running.includes(server) &&
    running.splice(running.indexOf(server), 1).length > 0;

  async function kill(server) {
    retire(server);
    await server.stop('SIGKILL');
  }

  /** A server won't start without its database, so this tries again as a supervisor would. */
  async function start(triesLeft = 10) {
    try {
      const server = await spawnServer(await ground.environment());
      running.push(server);
      server.exited.then(
        () => retire(server) && crashes.push(server.output.slice(-2_000)),
      );
    } catch (error) {
      if (triesLeft === 0) {
        throw error;
      }
      await start(triesLeft - 1);
    }
  }

  return {
    network: { apiUrl: '', adapter },
    counts,
    crashes,
    add: () => (starting = start()),
    kill,

    async killAll() {
      await Promise.allSettled([starting]);
      await Promise.all([...running].map(kill));
    },

    /** Gives the next server to be sent a request for such a path, or any server if none comes. */
    nextToBeAsked: (path: RegExp) =>
      new Promise(resolve => {
        onRequest = ({ url }, server) => path.test(url) && resolve(server);
        setTimeout(() => resolve(running[0]), 10_000);
      }),
  };
}
