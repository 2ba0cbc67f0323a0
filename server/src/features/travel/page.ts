import { z } from 'zod';
import type { Routes } from '../../context';
import { tokenParams } from '../../http/input';
import { servePages } from '../../http/pages';
import { pageWords, pageWordsSchema } from './pageWords';
import { sightingFor, sightingSchema } from './sighting';

const viewSchema = sightingSchema.extend({ words: pageWordsSchema });
export type TrackingView = z.infer<typeof viewSchema>;

export const trackingPageRoutes: Routes = async (
  app,
  { context: { database, settings } },
) => {
  async function viewFor(token: string): Promise<TrackingView> {
    const sighting = await sightingFor(database.sql, token);
    return { ...sighting, words: pageWords(sighting, Date.now()) };
  }

  app.get(
    '/track/:token/position',
    {
      config: { public: true },
      schema: {
        summary: "What the customer's page shows",
        params: tokenParams,
        response: { 200: viewSchema },
      },
    },
    request => viewFor(request.params.token),
  );

  await app.register(async (scope: typeof app) => {
    const { sendPage } = servePages(scope, settings);
    scope.get(
      '/track/:token',
      {
        config: { public: true },
        schema: {
          summary: "The customer's tracking page",
          params: tokenParams,
        },
      },
      async (request, reply) =>
        sendPage(reply, 'track', {
          view: await viewFor(request.params.token),
          tiles: settings.MAP_TILE_URL ?? '',
          attribution: settings.MAP_ATTRIBUTION ?? '',
        }),
    );
  });
};
