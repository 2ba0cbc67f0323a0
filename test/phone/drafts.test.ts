import { expect, test, vi } from 'vitest';
import { unreachable } from '../memory-api/faults';
import { onSite } from './phone';
import { MINUTE, SECOND } from './virtualClock';

const typed = findings => ({ findings, workDone: '', parts: [] });
const stranded = phone => phone.work.drafts.stranded.get();

test('a draft is kept exactly as typed across a restart and a sign-out, is never sent, and is not shown to a colleague', async () => {
  const { clock, api, phone, job, engineer } = await onSite();
  const draft = {
    ...typed(' Half a sent'),
    parts: [{ name: '', qty: 'a few' }],
  };
  await phone.work.drafts.report.save(job.id, draft);
  await phone.launch();
  await phone.signOut();
  await phone.signIn(api.addEngineer());
  await clock.pass(MINUTE);
  expect(phone.work.drafts.report.get(job.id)).toBeUndefined();
  expect(stranded(phone)).toEqual([]);

  await phone.signOut();
  await phone.signIn(engineer);
  await clock.pass(MINUTE);
  expect(phone.work.drafts.report.get(job.id)).toEqual(draft);
  expect(api.sent(/reports/)).toEqual([]);
});

test('typing faster than the disk skips the writes in between, and keeps the last', async () => {
  const { clock, phone, device, job } = await onSite({ storageMs: 100 });
  const write = vi.spyOn(device.keyValues, 'setMany');
  for (const text of ['L', 'Le', 'Lea', 'Leak']) {
    phone.work.drafts.report.save(job.id, typed(text));
    expect(phone.work.drafts.report.get(job.id)).toEqual(typed(text));
    await clock.pass(10);
  }
  await clock.pass(SECOND);
  expect(write).toHaveBeenCalledTimes(2);

  await clock.finish(phone.launch());
  expect(phone.work.drafts.report.get(job.id)).toEqual(typed('Leak'));
});

test('a draft goes once it is queued, unless more has been typed since', async () => {
  const { phone, job } = await onSite();
  const { report } = phone.work.drafts;
  const [queued, newer] = [typed('Leak'), typed('Leak at the valve')];
  await report.save(job.id, queued);
  await Promise.all([
    report.discard(job.id, queued),
    report.save(job.id, newer),
  ]);
  expect(report.get(job.id)).toEqual(newer);

  await report.discard(job.id, newer);
  expect(report.get(job.id)).toBeUndefined();
  expect(phone.storedKeys(/drafts/)).toEqual([]);
});

test('a full phone says that a draft is not saved, and keeps it on screen', async () => {
  const { phone, device, job } = await onSite();
  const { report } = phone.work.drafts;
  device.full = true;
  await expect(report.save(job.id, typed('Leak'))).rejects.toThrow(
    'Free some storage',
  );
  expect(report.get(job.id)).toEqual(typed('Leak'));
});

test('a draft that a full phone refused is saved on coming back from freeing some storage', async () => {
  const { clock, phone, device, job } = await onSite();
  device.full = true;
  await Promise.allSettled([
    phone.work.drafts.report.save(job.id, typed('Leak')),
  ]);
  device.full = false;
  phone.runtime.catchUp();
  await clock.pass();
  await phone.launch();
  expect(phone.work.drafts.report.get(job.id)).toEqual(typed('Leak'));
});

test('the draft of a job that is reassigned in mid-sentence stays readable under its name until discarded', async () => {
  const { api, phone, job } = await onSite();
  await phone.work.drafts.report.save(job.id, typed('Lea'));
  expect(stranded(phone)).toEqual([]);
  api.reassignJob(job, api.addEngineer());
  await phone.sync.cache.refresh();
  await phone.work.drafts.report.save(job.id, typed('Leak'));
  await phone.launch();
  expect(stranded(phone)).toMatchObject([
    {
      title: 'Visit report',
      jobLabel: 'J-10482 · LS8 1NT',
      text: 'Findings: Leak',
    },
  ]);

  await stranded(phone)[0].discard();
  expect([stranded(phone), phone.storedKeys(/drafts/)]).toEqual([[], []]);
});

test('a cancellation lists every draft that the office has not received', async () => {
  const { api, phone, job } = await onSite();
  const { report, noAccess } = phone.work.drafts;
  await report.save(job.id, typed('Leak'));
  await noAccess.save(job.id, { photo: null, attempts: ['knocked'], note: '' });
  api.cancelJob(job);
  await phone.sync.cache.refresh();
  expect(stranded(phone)).toMatchObject([
    { title: 'Visit report', jobId: job.id },
    { title: 'No-access log', text: 'Attempts made: Knocked' },
  ]);
});

test('no draft is called stranded before the jobs have loaded', async () => {
  const { clock, api, phone, job, engineer } = await onSite();
  await phone.work.drafts.report.save(job.id, typed('Leak'));
  await phone.signOut();
  api.disrupt(/GET \/jobs/, unreachable);
  await phone.signIn(engineer);
  await clock.pass(MINUTE);
  expect(stranded(phone)).toEqual([]);
});

test('saving a report again offline sends only its last version', async () => {
  const { clock, api, phone, job } = await onSite();
  api.disrupt(/./, unreachable);
  await phone.saveReport(job, { findings: 'Leak' });
  await phone.saveReport(job, { findings: 'Leak at the valve' });
  await clock.pass();
  api.heal();
  await clock.pass(MINUTE);
  expect(api.landed(/reports/)).toMatchObject([
    { body: { findings: 'Leak at the valve' } },
  ]);
});
