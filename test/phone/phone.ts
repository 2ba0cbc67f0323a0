import { startRuntime } from '../../src/services/runtime';
import { wait } from '../../src/services/timing';
import { createMemoryApi } from '../memory-api';
import { createFakeDevice } from '../support/fakeDevice';
import { tapsOn } from './taps';
import { createVirtualClock } from './virtualClock';

const never = () => new Promise(() => {});

/** The app's real services on a fake device, where they can be killed at any moment. */
export function createPhone(network, clock, { storageMs = 0 } = {}) {
  const device = createFakeDevice();
  let life = { alive: false };

  const phone = {
    device,
    runtime: undefined,
    clockError: 0,

    /** Kills any earlier run: from then on it touches nothing and hears nothing. */
    async launch() {
      life.alive = false;
      phone.runtime?.stop();
      phone.runtime = undefined;
      const run = (life = { alive: true });

      const mortal =
        call =>
        async (...args) => {
          const outcome = run.alive ? Promise.resolve(call(...args)) : never();
          return outcome.finally(() => run.alive || never());
        };
      const pause = () => storageMs && wait(clock, storageMs);
      const slow = name =>
        Object.fromEntries(
          Object.keys(device[name]).map(method => [
            method,
            async (...args) => {
              await pause();
              return mortal(() =>
                device[name][method](...args).finally(pause),
              )();
            },
          ]),
        );

      phone.runtime = await startRuntime(
        {
          ...device,
          keychain: slow('keychain'),
          keyValues: slow('keyValues'),
          files: slow('files'),
        },
        { ...network, adapter: mortal(network.adapter) },
        {
          now: () => clock.now() + phone.clockError,
          after: (ms, task) => clock.after(ms, () => run.alive && task()),
        },
      );
    },

    get session() {
      return phone.runtime?.session.state.get();
    },
    get work() {
      return phone.session?.work;
    },
    get sync() {
      return phone.work?.sync;
    },

    signIn: ({ email, password }) =>
      phone.runtime.session.signIn({ email, password }),
    signOut: () => phone.runtime.session.signOut(),
    statusOf: job => phone.sync.jobs.get().get(job.id)?.status,
    sharingState: () => phone.work.sharing.state.get(),
    changes: () => [...phone.sync.changes.get().values()],
    standings: () =>
      phone
        .changes()
        .map(({ change, standing }) => `${change.title}: ${standing}`),
    storedKeys: (pattern: RegExp) =>
      [...device.stored.keyValues.keys()].filter(key => pattern.test(key)),
    storedFiles: () => [...device.stored.files.keys()],
  };
  return Object.assign(phone, tapsOn(phone));
}

/** An engineer who has signed in and fetched two jobs. */
export async function workingDay({ storageMs = 0 } = {}) {
  const clock = createVirtualClock();
  const api = createMemoryApi(clock);
  const engineer = api.addEngineer();
  const [job, nextJob] = [api.addJob(engineer), api.addJob(engineer)];
  const phone = createPhone(api.network, clock, { storageMs });
  /** Waits for an action, and for the writes and requests that it sets off. */
  async function settle(action) {
    await clock.finish(action);
    await clock.pass(30 * storageMs);
  }
  await settle(phone.launch());
  await settle(phone.signIn(engineer));
  return {
    clock,
    api,
    engineer,
    job,
    nextJob,
    phone,
    device: phone.device,
    settle,
  };
}

/** A fix so far north of the depot. */
export const metresOn = metres => ({
  lat: 53.7965 + metres / 111_320,
  lng: -1.5478,
});

/** The same engineer, sharing the way to the first job and with one position posted. */
export async function onTheRoad(options?) {
  const day = await workingDay(options);
  await day.settle(day.phone.setOff(day.job));
  await day.settle(day.device.moveTo(metresOn(0)));
  return day;
}

/** The same engineer, once they have arrived. */
export async function onSite(options?) {
  const day = await workingDay(options);
  await day.settle(day.phone.move(day.job, 'travelling'));
  await day.settle(day.phone.move(day.job, 'on_site'));
  return day;
}
