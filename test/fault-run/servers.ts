import { overHttp } from '../phone/realServer';
import { spawnServer } from '../support/serverProcess';

/** Server processes on one ground, which take requests in turn as behind a load balancer. */
export function createServers(ground) {
  const running = [];
  const counts = { requests: 0, cutOff: 0, serverErrors: 0 };
  /** The last output of each process that stopped by itself. */
  const crashes = [];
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

  async function kill(server) {
    running.splice(running.indexOf(server), 1);
    await server.stop('SIGKILL');
  }

  return {
    network: { apiUrl: '', adapter },
    counts,
    kill,
    killAll: () => Promise.all([...running].map(kill)),
    crashes,

    async add() {
      const server = await spawnServer(await ground.environment());
      running.push(server);
      server.exited.then(
        () =>
          running.includes(server) && crashes.push(server.output.slice(-2_000)),
      );
    },

    /** Gives the next server to be sent a request for such a path, or any server if none comes. */
    nextToBeAsked: (path: RegExp) =>
      new Promise(resolve => {
        onRequest = ({ url }, server) => path.test(url) && resolve(server);
        setTimeout(() => resolve(running[0]), 10_000);
      }),
  };
}
