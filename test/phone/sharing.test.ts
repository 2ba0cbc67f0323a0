import { expect, test } from 'vitest';
import { delayReply, dropReply, unreachable } from '../memory-api/faults';
import { metresOn, onTheRoad, workingDay } from './phone';
import { HOUR, MINUTE, SECOND } from './virtualClock';

const secondsBetween = requests =>
  requests.slice(1).map(({ at }, index) => (at - requests[index].at) / SECOND);

/** One fix a second. */
async function drive({ clock, device }, metresPerSecond, seconds) {
  for (let second = 1; second <= seconds; second++) {
    await clock.pass(SECOND);
    device.moveTo(metresOn(second * metresPerSecond));
  }
  await clock.pass();
}

test('standing still, with no new fix, posts the position every 15 seconds', async () => {
  const { clock, api, phone, device } = await onTheRoad();
  await clock.pass(MINUTE);
  expect(secondsBetween(api.sent(/PATCH/))).toEqual([15, 15, 15, 15]);
  expect(phone.sharingState()).toBe('live');
  expect(device.awake).toBe(true);
});

test.each([
  ['walking posts every 15 seconds', 1, [15, 15]],
  ['driving posts every 50 m', 11, [5, 5, 5, 5, 5, 5]],
])('%s', async (_, speed, gaps) => {
  const day = await onTheRoad();
  await drive(day, speed, 30);
  expect(secondsBetween(day.api.sent(/PATCH/))).toEqual(gaps);
});

test('a slow connection carries one position at a time, and then the newest', async () => {
  const day = await onTheRoad();
  day.api.disrupt(/PATCH/, delayReply(8500));
  await drive(day, 60, 10);
  expect(day.api.sent(/PATCH/).map(({ body }) => body)).toMatchObject(
    [0, 60, 540].map(metresOn),
  );
});

test('positions are never queued, and the indicator shows only while they are heard', async () => {
  const day = await onTheRoad();
  const { clock, api, phone, device } = day;
  api.disrupt(/./, unreachable);
  await drive(day, 60, 20);
  expect(phone.sharingState()).toBe('no_signal');
  expect(phone.changes()).toEqual([]);

  api.heal();
  await clock.pass(15 * SECOND);
  expect(api.landed(/PATCH/).map(({ body }) => body)).toMatchObject(
    [0, 1200].map(metresOn),
  );
  expect(phone.sharingState()).toBe('live');

  device.moveTo(null);
  await clock.pass(MINUTE);
  expect(phone.sharingState()).toBe('no_fix');
  expect(api.landed(/PATCH/)).toHaveLength(2);
});

test('the estimate is asked for every two minutes, and goes with every position', async () => {
  const day = await onTheRoad();
  await drive(day, 10, 300);
  const estimates = day.api.sent(/PATCH/).map(({ body }) => body.etaMinutes);
  expect(secondsBetween(day.api.sent(/route/))).toEqual([120, 120]);
  expect([...new Set(estimates)]).toEqual([12, 10, 8]);
});

test('with no signal the estimate is the straight line’s, marked as approximate', async () => {
  const { clock, api, phone, device, job } = await workingDay();
  api.disrupt(/./, unreachable);
  await phone.setOff(job);
  device.moveTo(metresOn(0));
  await clock.pass();
  expect(phone.work.journey.route.get()).toMatchObject({
    etaMinutes: 12,
    approximate: true,
  });
});

test('the link is asked for only once Start travel has landed', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/events/, unreachable, { times: 3 });
  await phone.setOff(job);
  await clock.pass(6 * SECOND);
  expect(phone.sharingState()).toBe('no_link');
  expect(api.sent(/tracking/)).toEqual([]);

  await clock.pass(SECOND);
  expect(api.linksOf(job)).toEqual(['live']);
  expect(phone.work.sharing.url.get()).toMatch(/\/track\//);
});

test('lost replies and a restart make one link', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/POST \/tracking/, dropReply, { times: 3 });
  await phone.setOff(job);
  await clock.pass(6 * SECOND);
  await phone.launch();
  await clock.pass(MINUTE);
  expect(api.landed(/POST \/tracking/)).toHaveLength(4);
  expect(api.linksOf(job)).toEqual(['live']);
});

test('asking twice to share makes one link', async () => {
  const { clock, api, phone, job } = await onTheRoad();
  await phone.work.sharing.startSharing(job.id);
  await clock.pass(MINUTE);
  expect(api.linksOf(job)).toEqual(['live']);
});

test('a journey made wholly offline sends no link afterwards', async () => {
  const { clock, api, phone, device, job } = await workingDay();
  api.disrupt(/./, unreachable);
  await phone.setOff(job);
  device.moveTo(metresOn(0));
  await clock.pass(10 * MINUTE);
  await phone.move(job, 'on_site');

  api.heal();
  api.disrupt(/events/, delayReply(10 * SECOND));
  await phone.launch();
  await clock.pass(HOUR);
  expect(api.historyOf(job)).toEqual(['travelling', 'on_site']);
  expect(api.sent(/tracking/)).toEqual([]);
});

test('sharing resumes after a restart, on the same link', async () => {
  const { clock, api, phone, device, job } = await onTheRoad();
  const url = phone.work.sharing.url.get();
  await phone.launch();
  await clock.pass();
  device.moveTo(metresOn(10));
  await clock.pass();

  expect(phone.work.sharing.url.get()).toBe(url);
  expect(api.linksOf(job)).toEqual(['live']);
  expect(api.landed(/PATCH/).at(-1).body).toMatchObject(metresOn(10));
  expect(device.awake).toBe(true);
});

test('sharing stops when the office ends the session, and says so after signing in', async () => {
  const { clock, api, phone, engineer } = await onTheRoad();
  api.endSessions(engineer);
  await clock.pass(MINUTE);
  expect(phone.sharingState()).toBe('no_signal');

  await phone.signIn(engineer);
  await clock.pass(15 * SECOND);
  expect(phone.sharingState()).toBe('off');
});

test('sharing again after Stop sharing makes a new link, which the old one’s retries leave alone', async () => {
  const { clock, api, phone, job, engineer } = await workingDay();
  api.disrupt(/POST \/tracking$/, delayReply(8 * SECOND));
  api.disrupt(/POST \/tracking$/, dropReply, { times: 1 });
  await phone.setOff(job);
  await clock.pass(SECOND);
  await phone.work.sharing.stopSharing();
  await phone.work.sharing.startSharing(job.id);
  await clock.pass(5 * SECOND);
  api.addJob(engineer);
  phone.runtime.catchUp();
  await clock.pass(MINUTE);
  expect(api.linksOf(job)).toEqual(['ended', 'live']);
});
