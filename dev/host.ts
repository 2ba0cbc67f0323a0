import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import type { Inbox } from './inbox';
import { browserBuild } from './webpack.config';

interface Hosted {
  port: number;
  apiUrl: string;
  inbox: Inbox;
  actions: Record<string, (engineerId: string) => Promise<unknown>>;
}

/** Serves the app, its controls, and the API under /api. Resolves once the app is built. */
export async function startHost({ port, apiUrl, inbox, actions }: Hosted) {
  const compiler = webpack(browserBuild(['phone.tsx', 'controls.tsx']));
  const built = new Promise(resolve =>
    compiler.hooks.done.tap('fluebook', resolve),
  );

  const host = new WebpackDevServer(
    {
      host: '127.0.0.1',
      port,
      static: false,
      hot: false,
      setupExitSignals: false,
      client: {
        // Stands for the page's own address, whether that says localhost or 127.0.0.1.
        webSocketURL: 'auto://0.0.0.0:0/ws',
        logging: 'error',
        overlay: { errors: true, warnings: false, runtimeErrors: false },
      },
      proxy: [
        { context: ['/api'], target: apiUrl, pathRewrite: { '^/api': '' } },
      ],
      setupMiddlewares: middlewares => [
        ...middlewares,
        {
          path: '/dev/inbox',
          middleware: (
            _request: WebpackDevServer.Request,
            response: WebpackDevServer.Response,
          ) =>
            response.json(
              inbox.mail.map(({ attachments, ...mail }) => ({
                ...mail,
                attachments: attachments.map(({ filename }) => filename),
              })),
            ),
        },
        ...Object.entries(actions).map(([name, action]) => ({
          path: `/dev/${name}`,
          // A header of our own keeps other sites' pages from calling these.
          middleware: (
            request: WebpackDevServer.Request,
            response: WebpackDevServer.Response,
          ) =>
            action(String(request.headers.engineer)).then(
              () => response.sendStatus(204),
              () => response.sendStatus(400),
            ),
        })),
      ],
    },
    compiler,
  );
  await host.start();
  await built;
  return host;
}
