import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import type { Routes } from '../context';

const root = fileURLToPath(new URL('../../public', import.meta.url));

/** Each file that the pages load, and its folder. Nothing else is served. */
const assets = {
  'page.css': root,
  'flame.svg': root,
};

export const assetRoutes: Routes = async app => {
  await app.register(staticFiles, { root, serve: false });

  for (const [name, folder] of Object.entries(assets)) {
    app.get(
      `/assets/${name}`,
      { config: { public: true }, schema: { hide: true } },
      (_request, reply) => reply.sendFile(name, folder),
    );
  }
};
