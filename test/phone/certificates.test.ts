import { expect, test } from 'vitest';
import { issueChange, recordChange } from '../../src/services/sync/changes';
import {
  delayReply,
  dropReply,
  failWith,
  unreachable,
} from '../memory-api/faults';
import { createPhone, onSite, workingDay } from './phone';
import { HOUR, MINUTE, SECOND } from './virtualClock';

const listed = phone => phone.work.certificates.list.get();

async function finishAndIssue({ phone, job }) {
  await phone.addPhoto(job, 'before');
  await phone.addPhoto(job, 'after');
  await phone.complete(job);
  return phone.signAndIssue(job);
}

async function issued(options?) {
  const day = await onSite(options);
  await day.clock.finish(finishAndIssue(day));
  await day.clock.pass(MINUTE);
  return { ...day, certificate: day.api.visitOf(day.job).certificate };
}

test('a record issued offline waits with no serial, and issues by itself after a restart', async () => {
  const day = await onSite();
  const { clock, api, phone, job } = day;
  api.disrupt(/./, unreachable);
  const { record } = await finishAndIssue(day);
  await clock.pass(HOUR);
  await phone.launch();
  expect(phone.standings().at(-1)).toBe('Issue the record: waiting');
  expect(phone.sync.visitOf(job.id)).toMatchObject({
    record,
    certificate: null,
  });
  expect(listed(phone)).toBeUndefined();

  api.heal();
  api.disrupt(/issue/, dropReply, { times: 2 });
  await clock.pass(2 * MINUTE);
  expect(listed(phone)).toMatchObject([
    { serial: 'MH-2027-000001', nextDue: '2028-03-08' },
  ]);
  expect(phone.sync.visitOf(job.id)).toEqual(api.visitOf(job));
  expect(phone.changes()).toEqual([]);
});

test.each([
  ['completion', /events/, 'Complete visit: failed'],
  ['record', /PUT \/records/, 'Gas safety record: failed'],
  ['signature', /photos/, 'Signature: failed'],
])(
  'an issue waits for its failed %s, and follows it on Retry',
  async (_, route, failure) => {
    const day = await onSite();
    const { clock, api, phone } = day;
    api.disrupt(route, failWith('internal'));
    api.disrupt(/photos/, ({ serve }) => serve(), { times: 2 });
    await finishAndIssue(day);
    await clock.pass(2 * MINUTE);
    expect(phone.standings()).toEqual([failure, 'Issue the record: held']);
    expect(api.sent(/issue/)).toEqual([]);

    api.heal();
    await phone.retryAll();
    await clock.pass();
    expect(listed(phone)).toHaveLength(1);
  },
);

test('a rejected issue keeps the record and gives the reason, and can be made again', async () => {
  const day = await onSite();
  const { clock, api, phone, job } = day;
  api.disrupt(/issue/, failWith('registration_expired'), { times: 1 });
  const { record } = await finishAndIssue(day);
  await clock.pass(HOUR);
  expect(phone.changes()).toMatchObject([
    { standing: 'rejected', problem: 'Your registration has expired.' },
  ]);
  expect(phone.sync.visitOf(job.id)).toMatchObject({
    record,
    certificate: null,
  });

  await phone.sync.save(recordChange(record), issueChange(record));
  await clock.pass();
  expect(listed(phone)).toHaveLength(1);
  expect(phone.changes()).toEqual([]);
});

test('a PDF that has been opened opens and is shared with no signal, also after a restart', async () => {
  const { api, phone, device, certificate } = await issued();
  const pdf = await phone.work.certificates.pdfOf(certificate);
  expect(atob(pdf)).toContain(certificate.serial);

  api.disrupt(/./, unreachable);
  await phone.launch();
  expect(listed(phone)).toEqual([certificate]);
  expect(await phone.work.certificates.pdfOf(certificate)).toBe(pdf);
  await phone.work.certificates.share(certificate);
  expect(device.shared).toMatchObject([{ fileName: 'MH-2027-000001.pdf' }]);
  expect(device.stored.files.get(device.shared[0].name)).toBe(pdf);
});

test('a preview is never kept, so it cannot stand in for the issued PDF', async () => {
  const day = await onSite();
  const { clock, api, phone, job } = day;
  const { certificates } = phone.work;
  api.disrupt(/issue/, unreachable, { times: 1 });
  await finishAndIssue(day);
  await clock.pass();
  expect(atob(await certificates.previewOf(job.id))).toContain('DRAFT');
  await clock.pass(MINUTE);
  expect(atob(await certificates.pdfOf(listed(phone)[0]))).toContain(
    'MH-2027-000001',
  );
});

test('a full phone still shows a PDF, and says why it cannot share it', async () => {
  const { phone, device, certificate } = await issued();
  device.full = true;
  expect(atob(await phone.work.certificates.pdfOf(certificate))).toContain(
    certificate.serial,
  );
  await expect(phone.work.certificates.share(certificate)).rejects.toThrow(
    'Free some storage',
  );
});

test.each([
  ['signing out', ({ phone }) => phone.signOut()],
  ['deactivation', ({ api, engineer }) => api.setActive(engineer, false)],
])('%s wipes the PDFs, the list and the visits', async (_, leave) => {
  const day = await issued();
  const { clock, phone, certificate } = day;
  await phone.work.certificates.refresh();
  await phone.work.certificates.pdfOf(certificate);
  expect(phone.storedFiles()).toContainEqual(expect.stringMatching(/\.pdf$/));

  await leave(day);
  await clock.pass(5 * MINUTE);
  expect(phone.storedFiles()).toEqual([]);
  expect(phone.storedKeys(/cache|work/)).toEqual([]);
});

test.each([
  [
    'still downloading',
    ({ api }) => api.disrupt(/GET/, delayReply(5 * SECOND)),
  ],
  [
    'still being written',
    ({ clock, device: { files } }) => {
      const { writeBase64 } = files;
      files.writeBase64 = (...file) =>
        new Promise(resolve => clock.after(5 * SECOND, resolve)).then(() =>
          writeBase64(...file),
        );
    },
  ],
])(
  'a PDF or picture that is %s at sign-out is not left on the phone',
  async (_, slowDown) => {
    const day = await issued();
    const { clock, api, phone, device, job, certificate } = day;
    device.stored.files.clear();
    slowDown(day);
    Promise.allSettled([
      phone.work.certificates.pdfOf(certificate),
      phone.work.pictures.uriOf(api.visitOf(job).photos[0].id),
    ]);
    await clock.pass(SECOND);
    await clock.finish(phone.signOut());
    await clock.pass(MINUTE);
    expect(phone.storedFiles()).toEqual([]);
  },
);

test('the list pages back without gaps or repeats while another phone goes on issuing', async () => {
  const { clock, api, phone, engineer } = await workingDay();
  const spare = createPhone(api.network, clock);
  await spare.launch();
  await spare.signIn(engineer);
  async function issueOnSpare(count) {
    for (let made = 0; made < count; made++) {
      await spare.signAndIssue(api.addJob(engineer, { status: 'completed' }));
      await clock.pass(SECOND);
    }
  }
  const sequence = () =>
    listed(phone).map(({ serial }) => Number(serial.slice(-6)));
  const downFrom = (top, length) =>
    Array.from({ length }, (_, index) => top - index);
  const { refresh, loadMore } = phone.work.certificates;

  await issueOnSpare(55);
  await refresh();
  expect(sequence()).toEqual(downFrom(55, 50));
  await Promise.all([loadMore(), loadMore(), refresh()]);
  expect(sequence()).toEqual(downFrom(55, 55));

  await issueOnSpare(2);
  await refresh();
  await loadMore();
  expect(sequence()).toEqual(downFrom(57, 57));
});
