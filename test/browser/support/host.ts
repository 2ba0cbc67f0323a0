import { request } from 'node:http';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';

/** Serves the built app, and passes /api on to the server. */
export async function hostApp(root: string, apiUrl: string) {
  const host = Fastify({ forceCloseConnections: true });
  host.addHook('onRequest', ({ raw, url, method, headers }, reply, next) => {
    if (!url.startsWith('/api/')) {
      return next();
    }
    reply.hijack();
    const onward = request(
      apiUrl + url.slice('/api'.length),
      { method, headers },
      answer =>
        answer.pipe(reply.raw.writeHead(answer.statusCode, answer.headers)),
    );
    raw.pipe(onward).on('error', () => reply.raw.destroy());
  });
  await host.register(staticFiles, { root });
  return {
    url: await host.listen({ host: '127.0.0.1', port: 0 }),
    close: () => host.close(),
  };
}
