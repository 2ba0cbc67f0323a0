import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  approximateRoute,
  completionProblems,
  jobStatusSchema,
  postcodeText,
  refuseMove,
  reportSchema,
  routeSchema,
  withMove,
} from '../src';

fc.configureGlobal({ seed: 7, numRuns: 500 });

const statuses = jobStatusSchema.options;

test('these are all the moves that an engineer may make', () => {
  expect(
    statuses.flatMap(from =>
      statuses.filter(to => !refuseMove(from, to)).map(to => `${from} ${to}`),
    ),
  ).toEqual([
    'assigned travelling',
    'assigned no_access',
    'travelling on_site',
    'travelling no_access',
    'on_site completed',
    'on_site no_access',
  ]);
});

test('any run of moves leaves an unbroken history, and replaying it changes nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...statuses)), targets => {
      const moves = targets.map((toStatus, id) => ({
        id,
        toStatus,
        at: '2027-03-09T09:00:00Z',
      }));
      const job = moves.reduce(withMove, { status: 'assigned', events: [] });
      expect([
        ...job.events.map(event => event.fromStatus),
        job.status,
      ]).toEqual(['assigned', ...job.events.map(event => event.toStatus)]);
      expect(
        moves
          .filter(({ id }) => job.events.some(event => event.id === id))
          .reduce(withMove, job),
      ).toBe(job);
    }),
  );
});

test('a visit completes only with findings, work done, a before photo and an after photo', () => {
  const text = fc.constantFrom('', ' \n\u00a0', 'Leak');
  fc.assert(
    fc.property(
      text,
      text,
      fc.subarray(['before', 'after', 'no_access', 'signature']),
      (findings, workDone, kinds) => {
        const problems = completionProblems(
          reportSchema.parse({ jobId: randomUUID(), findings, workDone }),
          kinds.map(kind => ({ kind })),
        );
        expect(
          ['findings', 'workDone', 'photos.before', 'photos.after'].map(
            field => !problems[field],
          ),
        ).toEqual([
          findings === 'Leak',
          workDone === 'Leak',
          kinds.includes('before'),
          kinds.includes('after'),
        ]);
      },
    ),
  );
});

test('there is an approximate route between any two places, even opposite ones', () => {
  const degrees = most =>
    fc
      .integer({ min: -most * 1000, max: most * 1000 })
      .map(parts => parts / 1000);
  const place = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(place, place, (from, to) => {
      for (const end of [
        to,
        { lat: -from.lat, lng: from.lng - 180 * (Math.sign(from.lng) || 1) },
      ]) {
        expect(routeSchema.safeParse(approximateRoute(from, end)).success).toBe(
          true,
        );
      }
    }),
  );
});

test.each(['ls81nt', ' LS8  1NT ', 'Ls8 1nT'])(
  'the postcode %j is shown as LS8 1NT',
  typed => {
    expect(postcodeText(typed)).toBe('LS8 1NT');
  },
);
