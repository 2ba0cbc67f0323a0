import { nextDueAfter, storageKeyOf } from '@fluebook/contract';
import { describe, expect, test } from 'vitest';
import { legalDay } from '../../server/src/calendar';
import {
  getCertificates,
  getRecordPdf,
  postIssue,
  putRecord,
} from '../../src/services/api/endpoints/records.api';
import {
  deletePhoto,
  getVisit,
} from '../../src/services/api/endpoints/visit.api';
import {
  sampleAppliance,
  sampleDefect,
  samplePhoto,
  sampleRecord,
} from '../support/samples';
import { bothBackends, verdict } from './backends';

const sequenceOf = ({ serial }) => Number(serial.slice(-6));

describe.each(await bothBackends())('$name', ({ office, signedIn }) => {
  async function signDraft({ send, addPhoto }, job, typed = {}) {
    const signature = await addPhoto('signature', job);
    const record = sampleRecord(job, {
      engineerSignatureKey: storageKeyOf(signature),
      ...typed,
    });
    await putRecord(send, record);
    return { record, signature };
  }

  async function withDraft(typed = {}, situation = {}) {
    const session = await signedIn({ status: 'completed', ...situation });
    return { ...session, ...(await signDraft(session, session.job, typed)) };
  }

  test('gives one serial however often a record is issued, and lists the newest first', async () => {
    const session = await withDraft();
    const { engineer, job, send } = session;
    const [first, again] = await Promise.all([
      postIssue(send, job.id),
      postIssue(send, job.id),
    ]);
    expect(again).toEqual(first);
    expect(first.serial).toMatch(/^\w+-\d{4}-\d{6}$/);
    expect(first.nextDue).toBe(nextDueAfter(legalDay(first.issuedAt)));

    const nextJob = await office.addJob(engineer, { status: 'completed' });
    await signDraft(session, nextJob);
    const second = await postIssue(send, nextJob.id);
    expect(sequenceOf(second)).toBe(sequenceOf(first) + 1);
    expect(await getCertificates(send)).toEqual({
      certificates: [second, first],
      next: null,
    });
    expect((await getCertificates(send, second.id)).certificates).toEqual([
      first,
    ]);
  });

  test('locks an issued record and its signature, but takes a resend', async () => {
    const { job, send, record, signature } = await withDraft();
    const certificate = await postIssue(send, job.id);
    expect(await verdict(putRecord(send, record))).toBe('ok');
    expect(
      await verdict(putRecord(send, { ...record, ownerName: 'Someone else' })),
    ).toBe('record_issued');
    expect(await verdict(deletePhoto(send, signature.id))).toBe('photo_locked');
    expect(await getVisit(send, job.id)).toMatchObject({ record, certificate });
  });

  test('previews a draft without issuing it, and serves another PDF once it is issued', async () => {
    const { job, send } = await withDraft();
    const preview = await getRecordPdf(send, job.id);
    expect(atob(preview)).toMatch(/^%PDF-/);
    expect((await getCertificates(send)).certificates).toEqual([]);

    await postIssue(send, job.id);
    const issued = await getRecordPdf(send, job.id);
    expect(issued).not.toBe(preview);
    expect(await getRecordPdf(send, job.id)).toBe(issued);
  });

  test('forces an immediately dangerous appliance, and no other, to be unsafe', async () => {
    const appliances = [sampleAppliance(), sampleAppliance()];
    const defects = [sampleDefect({ applianceId: appliances[0].id })];
    const { job, send, record } = await withDraft({ appliances, defects });
    await postIssue(send, job.id);
    expect(await verdict(putRecord(send, record))).toBe('ok');
    expect((await getVisit(send, job.id)).record.appliances).toMatchObject([
      { safeToUse: false },
      { safeToUse: true },
    ]);
  });

  test.each([
    [
      'an unanswered check',
      'record_incomplete',
      { appliances: [sampleAppliance({ flueOk: null })] },
      {},
    ],
    [
      'no engineer’s signature',
      'record_incomplete',
      { engineerSignatureKey: null },
      {},
    ],
    [
      'no customer and no reason',
      'record_incomplete',
      { customerAbsentReason: '' },
      {},
    ],
    [
      'an expired registration',
      'registration_expired',
      {},
      { registration_expiry: '2020-01-31' },
    ],
    ['an unfinished visit', 'visit_not_completed', {}, { status: 'on_site' }],
    ['a cancelled job', 'job_cancelled', {}, { status: 'cancelled' }],
  ])(
    'keeps the draft but refuses to issue it, given %s',
    async (_, code, typed, situation) => {
      const { job, send, record } = await withDraft(typed, situation);
      expect(await verdict(postIssue(send, job.id))).toBe(code);
      expect(await getVisit(send, job.id)).toMatchObject({
        record,
        certificate: null,
      });
    },
  );

  test('takes as a signature only one that was uploaded as such for this job', async () => {
    const { engineer, job, send, record, addPhoto } = await withDraft();
    const signWith = photo =>
      verdict(
        putRecord(send, {
          ...record,
          engineerSignatureKey: storageKeyOf(photo),
        }),
      );
    const borrowed = await addPhoto('signature', await office.addJob(engineer));
    expect(await signWith(borrowed)).toBe('invalid_request');

    for (const wrong of [
      samplePhoto(job, 'signature'),
      await addPhoto('after'),
    ]) {
      expect(await signWith(wrong)).toBe('ok');
      expect(await verdict(postIssue(send, job.id))).toBe('record_incomplete');
    }
  });

  test('hides a record from another engineer', async () => {
    const owner = await withDraft();
    const { id } = await postIssue(owner.send, owner.job.id);
    const { send } = await signedIn();
    expect(await verdict(putRecord(send, owner.record))).toBe('job_not_found');
    expect(await verdict(postIssue(send, id))).toBe('record_not_found');
    expect(await verdict(getRecordPdf(send, id))).toBe('record_not_found');
    expect((await getCertificates(send)).certificates).toEqual([]);
  });
});
