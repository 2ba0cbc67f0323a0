import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import type { Routes } from '../context';

const root = fileURLToPath(new URL('../../public', import.meta.url));
const leaflet = dirname(createRequire(import.meta.url).resolve('leaflet'));

/** Each file that the pages load, and its folder. Nothing else is served. */
const assets = {
  'page.css': root,
  'flame.svg': root,
  'track.css': root,
  'track.js': root,
  'leaflet.css': leaflet,
  'leaflet.js': leaflet,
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
