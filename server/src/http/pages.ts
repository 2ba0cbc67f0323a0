import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyError, FastifyReply } from 'fastify';
import { companyOf, type Settings } from '../settings';
import { refuse } from './errors';

const templates = new Eta({
  views: fileURLToPath(new URL('../../views', import.meta.url)),
  cache: true,
});

/** The pages' Content-Security-Policy: our own files, and map tiles if any. */
export function pagePolicy({ MAP_TILE_URL }: Settings) {
  const tileOrigin =
    MAP_TILE_URL?.replace('{s}', '*').match(/^https?:\/\/[^/]+/) ?? [];
  return {
    defaultSrc: ["'self'"],
    imgSrc: ["'self'", 'data:', ...tileOrigin],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}

export interface Notice {
  tone: 'success' | 'warning';
  title: string;
  detail: string;
}

/** For routes that people open in a browser, where an error is a page too. */
export function servePages(scope: FastifyInstance, settings: Settings) {
  const company = companyOf(settings);

  const sendPage = (reply: FastifyReply, view: string, data: object) =>
    reply
      .type('text/html; charset=utf-8')
      .send(templates.render(view, { company, ...data }));

  const sendNotice = (reply: FastifyReply, notice: Notice) =>
    sendPage(reply, 'notice', notice);

  scope.setErrorHandler<FastifyError>((error, request, reply) =>
    sendNotice(reply, {
      tone: 'warning',
      title: "That didn't work",
      detail: refuse(error, request, reply).message,
    }),
  );
  return { sendPage, sendNotice };
}
