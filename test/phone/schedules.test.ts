import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markOf } from './schedules/choices';
import { schedules } from './schedules/steps';
import { createWorld } from './schedules/world';

const SEED = Number(process.env.SCHEDULE_SEED ?? 20270309);
const RUNS = Number(process.env.SCHEDULE_RUNS ?? 1000);

const accepted = api => api.landed().filter(request => !request.refusedWith);

function expectNoUnaskedSignOut({ api, phone: { session }, tenure }) {
  if (!tenure || !session) {
    return;
  }
  if (session.status === 'active') {
    expect(session.account.engineer.id).toBe(tenure.engineer.id);
  } else {
    const refusals = api
      .landed()
      .slice(tenure.since)
      .map(request => request.refusedWith);
    expect(refusals.join(), 'signed out with no refusal').toMatch(
      /session_ended|not_on_roster/,
    );
  }
}

function expectOnlyOwnWorkShown({ phone, jobs }) {
  if (phone.sync) {
    const shown = [
      ...phone.sync.jobs.get().keys(),
      ...phone.sync.visits.get().keys(),
      ...phone.changes().map(({ change }) => change.jobId),
    ];
    const others = jobs.filter(
      job => job.engineerId !== phone.session.account.engineer.id,
    );
    expect(others.filter(({ id }) => shown.includes(id))).toEqual([]);
  }
}

function expectNothingLost({ api, taps }) {
  const arrived = accepted(api).map(markOf);
  taps.forEach(
    ({ saved, marks, job, move, photo, bytes, removes, findings }, index) => {
      if (!saved) {
        return;
      }
      const later = taps.slice(index + 1).filter(tap => tap.job === job);
      const rewrites = later.flatMap(tap => tap.findings ?? []);
      if (removes) {
        expect(api.bytesOf({ id: removes }), 'came back').toBeUndefined();
      } else if (photo) {
        if (!later.some(tap => tap.removes === photo.id)) {
          expect(api.bytesOf(photo), 'lost').toEqual(bytes);
        }
      } else if (findings) {
        expect([findings, ...rewrites], 'lost').toContain(
          api.visitOf(job).report?.findings,
        );
      } else {
        expect(
          marks.filter(mark => !arrived.includes(mark)),
          'lost',
        ).toEqual([]);
      }
      if (move) {
        const { id, at, toStatus } = move;
        expect(
          job.events.filter(event => event.toStatus === toStatus),
          'lost',
        ).toMatchObject([{ id, at }]);
      }
    },
  );
}

function expectNoPhotoTwice({ api, jobs }) {
  const contents = jobs
    .flatMap(job => api.visitOf(job).photos)
    .filter(({ kind }) => kind === 'before' || kind === 'after')
    .map(photo => String(api.bytesOf(photo)));
  expect(contents, 'applied twice').toEqual([...new Set(contents)]);
}

function expectOrderKept({ api, jobs, taps, steppedAside }) {
  const arrived = [...new Set(accepted(api).map(markOf))];
  for (const job of jobs) {
    const tapped = taps
      .filter(tap => tap.saved && tap.job === job)
      .flatMap(tap => (steppedAside ? tap.move?.id ?? [] : tap.marks));
    expect(
      arrived.filter(mark => tapped.includes(mark)),
      'reordered',
    ).toEqual(tapped.filter(mark => arrived.includes(mark)));
  }
}

function expectEachSentAsItsOwner({ api, taps }) {
  const owners = new Map(
    taps.flatMap(({ marks = [], job }) =>
      marks.map(mark => [mark, job.engineerId]),
    ),
  );
  const impostors = api.landed().filter(request => {
    const owner = owners.get(markOf(request));
    return owner && request.engineer && request.engineer.id !== owner;
  });
  expect(impostors, 'sent as someone else').toEqual([]);
}

function expectNothingRejected({ api, steppedAside }) {
  const harmless = [
    'unauthenticated',
    'photo_not_found',
    steppedAside && 'another_job_active',
  ];
  const refusals = api
    .landed()
    .filter(markOf)
    .flatMap(request => request.refusedWith ?? []);
  expect(
    refusals.filter(code => !harmless.includes(code)),
    'rejected',
  ).toEqual([]);
}

test('no schedule of taps, kills, faults, expiries and changes of user loses, repeats, reorders or misattributes saved work', async () => {
  const reached = new Set();

  await fc.assert(
    fc.asyncProperty(schedules, async schedule => {
      const world = await createWorld();
      for (const step of schedule) {
        await world.take(step);
        expectNoUnaskedSignOut(world);
        expectOnlyOwnWorkShown(world);
        const { status, dismissal, work } = world.phone.session ?? {};
        reached.add(
          status === 'expired' &&
            work.unsent.get() &&
            'an expiry with work queued',
        );
        reached.add(dismissal?.unsent && 'a deactivation with work queued');
      }

      expect(await world.recover(), 'never sent').toEqual([]);
      expect(world.surprises).toEqual([]);
      expectEachSentAsItsOwner(world);
      expectNothingLost(world);
      expectNoPhotoTwice(world);
      expectOrderKept(world);
      expectNothingRejected(world);
      reached.add(world.steppedAside && 'a failed change');
      reached.add(world.taps.some(tap => !tap.saved) && 'a save cut short');
      reached.add(world.api.landed(/issue/).length && 'an issue');
    }),
    { seed: SEED, numRuns: RUNS },
  );

  expect([...reached].filter(Boolean).sort()).toEqual([
    'a deactivation with work queued',
    'a failed change',
    'a save cut short',
    'an expiry with work queued',
    'an issue',
  ]);
}, 600_000);
