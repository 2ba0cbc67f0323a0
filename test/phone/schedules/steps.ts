import fc from 'fast-check';
import * as faults from '../../memory-api/faults';
import { MINUTE, SECOND } from '../virtualClock';

export const faultsByName = {
  unreachable: faults.unreachable,
  lostReply: faults.dropReply,
  timeOut: faults.timeOut,
  slowReply: faults.delayReply(4 * SECOND),
  internal: faults.failWith('internal'),
  unavailable: faults.failWith('unavailable'),
  throttled: faults.failWith('too_many_attempts'),
  wifiLogin: faults.foreignPage(200),
  proxy401: faults.foreignPage(401),
};

export const routesByName = {
  all: /./,
  work: /^(?!.*(health|auth))/,
  photos: /photos/,
  moves: /events|no-access/,
  refresh: /refresh/,
};

const who = fc.nat(1);
/** How long before the next step begins. Each call to the phone's storage takes 2 ms. */
const ms = fc.oneof(fc.nat(8), fc.constant(100));

const step = (weight, name, details = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ms, ...details }),
});

export const schedules = fc.array(
  fc.oneof(
    step(24, 'tap', { choice: fc.noBias(fc.nat(59)) }),
    step(4, 'restart'),
    step(3, 'idle', { ms: fc.constantFrom(SECOND, 10 * SECOND, 2 * MINUTE) }),
    step(4, 'disrupt', {
      routes: fc.constantFrom(...Object.keys(routesByName)),
      fault: fc.constantFrom(...Object.keys(faultsByName)),
      times: fc.constantFrom(1, 3, Infinity),
    }),
    step(2, 'heal'),
    step(1, 'retry'),
    step(2, 'expireToken', { who }),
    step(1, 'endSessions', { who }),
    step(1, 'deactivate', { who }),
    step(1, 'signOut'),
    step(2, 'changeUser', { who }),
    step(3, 'restoreAndSignIn', { who }),
  ),
  { maxLength: 70, size: 'max' },
);
