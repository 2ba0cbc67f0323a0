import { isActive, isClosed } from '@fluebook/contract';
import { isExpected } from '../../../src/services/api/errors';
import { createMemoryApi } from '../../memory-api';
import { createPhone } from '../phone';
import { createVirtualClock, SECOND } from '../virtualClock';
import { choicesFor, jobInHand } from './choices';
import { faultsByName, routesByName } from './steps';

/** Two engineers who share a phone with slow storage, and a note of all that they tap. */
export async function createWorld() {
  const clock = createVirtualClock();
  const api = createMemoryApi(clock);
  const engineers = [api.addEngineer(), api.addEngineer()];
  const jobs = engineers.flatMap(engineer =>
    [1, 2, 3].map(() => api.addJob(engineer)),
  );
  const phone = createPhone(api.network, clock, { storageMs: 1 });
  const world = {
    api,
    phone,
    jobs,
    taps: [],
    surprises: phone.device.reported,
    /** Whether a change has ever failed, which lets later ones pass it. */
    steppedAside: false,
    /** Who signed in last and has not asked to leave, and the requests before then. */
    tenure: undefined,
  };
  /** A screen's buttons are disabled until its last tap has been saved. */
  let busy = new Set();
  let comingsAndGoings = 0;

  const { keyValues } = phone.device;
  const { setMany } = keyValues;
  keyValues.setMany = entries => {
    world.steppedAside ||= /"state":"failed"/.test(
      Object.values(entries).join(),
    );
    return setMany(entries);
  };

  const unwatched = promise =>
    promise.catch(error => isExpected(error) || world.surprises.push(error));

  async function signIn(engineer) {
    const turn = ++comingsAndGoings;
    const since = api.landed().length;
    world.tenure = undefined;
    await phone.signIn(engineer);
    if (turn === comingsAndGoings) {
      world.tenure = { engineer, since };
    }
  }

  function signOut() {
    comingsAndGoings++;
    world.tenure = undefined;
    return phone.signOut();
  }

  function tapOn(job, choice) {
    const own = busy.add(job);
    const tap = {
      job,
      text: `tap ${world.taps.length}`,
      isLast: isClosed(phone.statusOf(job)),
    };
    const choices = choicesFor(phone, job, tap);
    world.taps.push(tap);
    return choices[choice % choices.length]()
      .then(marks => Object.assign(tap, { saved: true, marks }))
      .finally(() => own.delete(job));
  }

  const isWorking = () => phone.session.status === 'active';
  const isFinished = job =>
    world.taps.some(tap => tap.job === job && tap.isLast);

  const steps = {
    tap({ choice }) {
      // A tap after a rejection may replace the rejected change, by the engineer's own wish.
      const free =
        isWorking() &&
        phone.changes().every(({ state }) => state !== 'rejected');
      const job = free && jobInHand(phone, jobs, isFinished);
      return job && !busy.has(job) && tapOn(job, choice);
    },
    restart() {
      busy = new Set();
      return phone.launch();
    },
    idle() {},
    disrupt: ({ routes, fault, times }) =>
      api.disrupt(routesByName[routes], faultsByName[fault], { times }),
    heal() {
      api.heal();
      phone.device.setConnected(true);
    },
    retry: () => isWorking() && phone.retryAll(),
    expireToken: ({ who }) => api.expireAccessTokens(engineers[who]),
    endSessions: ({ who }) => api.endSessions(engineers[who]),
    deactivate: ({ who }) => api.setActive(engineers[who], false),
    signOut,
    changeUser: ({ who }) => signOut().then(() => signIn(engineers[who])),
    restoreAndSignIn({ who }) {
      api.setActive(engineers[who], true);
      return isWorking() || signIn(engineers[who]);
    },
  };

  /** Nothing waits for a step to finish, except that only a kill can interrupt a launch. */
  async function take(step) {
    while (!phone.runtime && step.name !== 'restart') {
      await clock.pass(2);
    }
    unwatched(Promise.resolve(steps[step.name](step)));
    await clock.pass(step.ms);
  }

  async function drainAs(engineer) {
    await clock.finish(signIn(engineer));
    await clock.pass(SECOND);
    for (let round = 0; round < 8 && phone.changes().length > 0; round++) {
      await clock.finish(phone.retryAll());
      await clock.pass(SECOND);
      // A Start travel that stepped aside can land only once the job that passed it is closed.
      const inTheWay = jobs.find(
        job => isActive(job.status) && isActive(phone.statusOf(job)),
      );
      if (inTheWay && phone.changes().length > 0) {
        await clock.finish(phone.logNoAccess(inTheWay));
      }
    }
    return phone.standings();
  }

  /** Puts everything right, lets each engineer sign in and press Retry, and gives what is still unsent. */
  async function recover() {
    api.heal();
    engineers.forEach(engineer => api.setActive(engineer, true));
    await clock.finish(phone.launch());
    const isOccupant = ({ id }) => id === phone.session.account?.engineer.id;
    const unsent = [];
    for (const engineer of engineers.toSorted(
      (a, b) => isOccupant(b) - isOccupant(a),
    )) {
      unsent.push(...(await drainAs(engineer)));
    }
    return unsent;
  }

  await clock.finish(phone.launch().then(() => signIn(engineers[0])));
  await clock.pass(SECOND);
  return Object.assign(world, { take, recover });
}
