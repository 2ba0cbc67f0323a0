import { Refusal, SERVER_TIME_HEADER } from '@fluebook/contract';
import { systemClock, wait } from '../../src/services/timing';
import { accounts } from './accounts';
import { deletion } from './deletion';
import { jobs } from './jobs';
import { photos } from './photos';
import { records } from './records';
import { travel } from './travel';
import { visits } from './visits';

const UUID = /[0-9a-f-]{36}/;

/**
 * The API in memory, as an axios adapter. It takes its rules from the contract,
 * and test/api holds it to the real server's behaviour.
 */
export function createMemoryApi(clock = systemClock) {
  const auth = accounts(clock.now);
  const book = jobs(clock.now);
  const visiting = visits(clock.now, book);
  const { visitOf } = visiting.office;
  const parts = [
    book,
    visiting,
    photos(book, visitOf),
    records(clock.now, book, visitOf),
    travel(clock.now, book, auth.office),
    deletion(clock.now),
  ];
  const publicRoutes = { ...auth.routes, 'GET /health': () => {} };
  const routes = Object.assign({}, ...parts.map(part => part.routes));

  /** Every request that was sent, and those that landed, each in order. */
  const sent = [];
  const landed = [];
  let faults = [];

  const reply = (status, body, headers = {}) => ({
    status,
    data: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    headers: {
      [SERVER_TIME_HEADER]: new Date(clock.now()).toISOString(),
      ...headers,
    },
  });
  const refuse = refusal =>
    reply(refusal.status, refusal.toReply(), {
      'retry-after': refusal.retryAfterSeconds,
    });

  async function serve(request) {
    const { route } = request;
    landed.push(request);
    try {
      if (routes[route]) {
        request.engineer = auth.engineerFor(request.accessToken);
      } else if (!publicRoutes[route]) {
        throw new Refusal('not_found');
      }
      const body = await (routes[route] ?? publicRoutes[route])(request);
      return reply(body ? 200 : 204, body);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      request.refusedWith = error.code;
      return refuse(error);
    }
  }

  async function adapter({ method, url, params, data, headers, timeout }) {
    const request = {
      route: `${method.toUpperCase()} ${url.replace(UUID, ':id')}`,
      id: url.match(UUID)?.[0],
      query: params ?? {},
      body:
        data instanceof FormData
          ? Object.fromEntries(data)
          : data && JSON.parse(data),
      accessToken: headers.Authorization?.replace('Bearer ', ''),
      at: clock.now(),
    };
    sent.push(request);
    const active = faults.find(
      ({ pattern, left }) => left > 0 && pattern.test(request.route),
    );
    if (!active) {
      return serve(request);
    }
    active.left--;
    return active.fault({
      serve: () => serve(request),
      wait: ms => wait(clock, ms),
      refuse,
      timeout,
    });
  }

  return Object.assign({}, auth.office, ...parts.map(part => part.office), {
    network: { apiUrl: 'memory:', adapter },
    sent: (pattern = /./) => sent.filter(({ route }) => pattern.test(route)),
    landed: (pattern = /./) =>
      landed.filter(({ route }) => pattern.test(route)),

    /** Puts a fault in the way of the routes that match, ahead of any earlier one. */
    disrupt(pattern: RegExp, fault, { times = Infinity } = {}) {
      faults.unshift({ pattern, fault, left: times });
    },
    heal() {
      faults = [];
    },
  });
}
