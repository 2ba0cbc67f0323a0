import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Media } from './media/store';
import type { Settings } from './settings';

export interface ServerContext {
  settings: Settings;
  database: Database;
  media: Media;
  log: Logger;
  /** Gives legal dates. Sessions, links and throttles go by the database's clock. */
  now(): Date;
}

export type Routes = FastifyPluginAsyncZod<{ context: ServerContext }>;
