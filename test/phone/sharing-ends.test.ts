import { expect, test, vi } from 'vitest';
import { delayRequest, unreachable } from '../memory-api/faults';
import { metresOn, onTheRoad, workingDay } from './phone';
import { HOUR, MINUTE, SECOND } from './virtualClock';

async function expectSharingOver({ clock, api, device, job, phone }) {
  const posted = api.sent(/PATCH/).length;
  device.moveTo(metresOn(900));
  await clock.pass(2 * MINUTE);
  expect(api.sent(/PATCH/)).toHaveLength(posted);
  expect(api.linksOf(job)).toEqual(['ended']);
  expect([device.isLocating(), device.awake]).toEqual([false, false]);
  expect(phone.storedKeys(/cache.*sharing/)).toEqual([]);
  expect(device.reported).toEqual([]);
}

test.each([
  ['Stop sharing', ({ phone }) => phone.work.sharing.stopSharing()],
  ['Arrived', ({ phone, job }) => phone.move(job, 'on_site')],
  ['a no-access log', ({ phone, job }) => phone.logNoAccess(job)],
  ['signing out', ({ phone }) => phone.signOut()],
  [
    'signing out just as the access token has expired',
    ({ api, phone, engineer }) => {
      api.expireAccessTokens(engineer);
      return phone.signOut();
    },
  ],
  ['cancellation', ({ api, job }) => api.cancelJob(job)],
  ['reassignment', ({ api, job }) => api.reassignJob(job, api.addEngineer())],
  ['deactivation', ({ api, engineer }) => api.setActive(engineer, false)],
  [
    'a restart without the location permission',
    ({ phone, device }) => {
      vi.spyOn(device.locator, 'isAllowed').mockResolvedValue(false);
      return phone.launch();
    },
  ],
])(
  '%s ends the link, the positions, the watch and keep-awake',
  async (_, end) => {
    const day = await onTheRoad();
    await end(day);
    await day.clock.pass(15 * SECOND);
    await expectSharingOver(day);
  },
);

test('Arrived sends only its move', async () => {
  const { clock, api, phone, job } = await onTheRoad();
  await phone.move(job, 'on_site');
  await clock.pass(MINUTE);
  expect(api.sent(/end$/)).toEqual([]);
});

test('sharing ends three hours after it began, whatever restarts came between', async () => {
  const day = await onTheRoad();
  await day.clock.pass(2 * HOUR);
  await day.phone.launch();
  await day.clock.pass(HOUR - SECOND);
  expect(day.device.awake).toBe(true);

  await day.clock.pass(SECOND);
  expect(day.phone.sharingState()).toBe('off');
  await expectSharingOver(day);
});

test('a link that was made late ends for the customer when the phone’s three hours are up', async () => {
  const day = await workingDay();
  day.api.disrupt(/./, unreachable);
  await day.phone.setOff(day.job);
  await day.clock.pass(HOUR);
  day.api.heal();
  await day.clock.pass(2 * HOUR);
  await expectSharingOver(day);
});

test('Stop sharing made offline goes ahead of older changes, also after a restart', async () => {
  const day = await onTheRoad();
  const { clock, api, phone, nextJob } = day;
  api.disrupt(/./, unreachable);
  await phone.logNoAccess(nextJob);
  await phone.work.sharing.stopSharing();
  await clock.pass();
  const before = api.landed(/POST/).length;

  api.heal();
  await phone.launch();
  await expectSharingOver(day);
  expect(
    api
      .landed(/POST/)
      .slice(before)
      .map(({ route }) => route),
  ).toEqual(['POST /tracking/:id/end', 'POST /photos', 'POST /no-access']);
});

test('a Stop sharing that overtakes the request for its link still ends it', async () => {
  const day = await workingDay();
  day.api.disrupt(/POST \/tracking$/, delayRequest(5 * SECOND));
  await day.phone.setOff(day.job);
  await day.clock.pass(SECOND);
  await day.phone.work.sharing.stopSharing();
  await expectSharingOver(day);
});

test('a Stop sharing that is still queued is sent on signing out', async () => {
  const { clock, api, phone, job } = await onTheRoad();
  api.disrupt(/end$/, unreachable, { times: 1 });
  await phone.work.sharing.stopSharing();
  await clock.pass();
  await phone.signOut();
  await clock.pass();
  expect(api.linksOf(job)).toEqual(['ended']);
});

test('after a sign-out with no signal, the link is ended at the next sign-in', async () => {
  const day = await onTheRoad();
  day.api.disrupt(/./, unreachable);
  await day.phone.signOut();
  await day.clock.pass(MINUTE);
  day.api.heal();
  await day.phone.signIn(day.engineer);
  await expectSharingOver(day);
});

test('Stop sharing works on a full phone', async () => {
  const day = await onTheRoad();
  day.device.full = true;
  await day.phone.work.sharing.stopSharing();
  await expectSharingOver(day);
});

test('returning to the app while Stop sharing is being saved does not start it again', async () => {
  const day = await onTheRoad({ storageMs: 10 });
  day.api.disrupt(/end$/, unreachable, { times: 2 });
  day.phone.work.sharing.stopSharing();
  day.phone.runtime.catchUp();
  await day.clock.pass(SECOND);
  await expectSharingOver(day);
});

test.each([5, 15, 25, 35, 45])(
  'after a kill %i ms into Stop sharing, the phone and the customer’s link agree',
  async ms => {
    const { clock, api, phone, job } = await onTheRoad({ storageMs: 10 });
    phone.work.sharing.stopSharing();
    await clock.pass(ms);
    await clock.finish(phone.launch());
    await clock.pass(MINUTE);
    expect(api.linksOf(job)).toEqual([
      phone.sharingState() === 'off' ? 'ended' : 'live',
    ]);
  },
);
