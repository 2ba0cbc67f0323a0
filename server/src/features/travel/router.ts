import {
  approximateRoute,
  etaFromSeconds,
  routeSchema,
  type Point,
  type Route,
} from '@fluebook/contract';
import { z } from 'zod';
import type { ServerContext } from '../../context';

const TIMEOUT_MS = 3_000;

const osrmRouteSchema = z.object({
  duration: z.number(),
  geometry: z.object({
    coordinates: z.array(z.tuple([z.number(), z.number()])),
  }),
});
const osrmReplySchema = z.object({
  code: z.literal('Ok'),
  routes: z.tuple([osrmRouteSchema], osrmRouteSchema),
});

// Near Greenwich a longitude would otherwise print as 1e-7, which OSRM can't read.
const osrmPoint = ({ lat, lng }: Point) =>
  `${lng.toFixed(6)},${lat.toFixed(6)}`;

async function askOsrm(
  baseUrl: string,
  from: Point,
  to: Point,
): Promise<Route> {
  const response = await fetch(
    `${baseUrl}/route/v1/driving/${osrmPoint(from)};${osrmPoint(
      to,
    )}?overview=simplified&geometries=geojson`,
    { signal: AbortSignal.timeout(TIMEOUT_MS) },
  );
  const [{ duration, geometry }] = osrmReplySchema.parse(
    await response.json(),
  ).routes;
  return routeSchema.parse({
    line: geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
    etaMinutes: etaFromSeconds(duration),
    approximate: false,
  });
}

/** By road if the company's router answers, and otherwise in a straight line. */
export async function findRoute(
  { settings, log }: ServerContext,
  from: Point,
  to: Point,
): Promise<Route> {
  if (settings.ROUTER_URL) {
    try {
      return await askOsrm(settings.ROUTER_URL, from, to);
    } catch (error) {
      // Its message could quote a position.
      log.warn(
        { type: error instanceof Error && error.name },
        'the router gave no route',
      );
    }
  }
  return approximateRoute(from, to);
}
