import { emptyVisit, storageKeyOf } from '@fluebook/contract';
import { describe, expect, test } from 'vitest';
import {
  deletePhoto,
  getPhoto,
  getVisit,
  postNoAccess,
  putReport,
} from '../../src/services/api/endpoints/visit.api';
import { times } from '../support/http';
import { jpeg, sampleLog, samplePhoto, sampleReport } from '../support/samples';
import { bothBackends, verdict } from './backends';

describe.each(await bothBackends())('$name', ({ office, signedIn }) => {
  const onSite = () => signedIn({ status: 'on_site' });

  test('stores a resent photo once, and serves it back', async () => {
    const { job, send, upload, addPhoto } = await onSite();
    const photo = await addPhoto('before');
    expect(await upload(photo)).toEqual({ storageKey: storageKeyOf(photo) });
    expect(await verdict(upload({ ...photo, kind: 'after' }))).toBe('id_taken');
    expect(await getVisit(send, job.id)).toEqual({
      ...emptyVisit,
      photos: [photo],
    });
    expect(await getPhoto(send, photo.id)).toBe(jpeg.toString('base64'));
  });

  test.each([
    ['not a JPEG', Buffer.from('GIF89a')],
    ['cut short', jpeg.subarray(0, jpeg.length - 40)],
  ])('refuses a file that is %s', async (_, bytes) => {
    const { job, send, upload } = await onSite();
    expect(await verdict(upload(samplePhoto(job, 'before'), bytes))).toBe(
      'not_a_jpeg',
    );
    expect(await getVisit(send, job.id)).toEqual(emptyVisit);
  });

  test('never brings back a removed photo, even one whose removal arrived first', async () => {
    const { job, send, upload, addPhoto } = await onSite();
    const [arrived, late] = [
      await addPhoto('before'),
      samplePhoto(job, 'before'),
    ];
    for (const [photo, answer] of [
      [arrived, 'ok'],
      [late, 'photo_not_found'],
    ]) {
      expect(await verdict(deletePhoto(send, photo.id))).toBe(answer);
      expect(await verdict(upload(photo))).toBe('ok');
      expect(await verdict(getPhoto(send, photo.id))).toBe('photo_not_found');
      expect(await verdict(deletePhoto(send, photo.id))).toBe(answer);
    }
    expect(await getVisit(send, job.id)).toEqual(emptyVisit);
  });

  test('refuses an eleventh photo in a slot until one is removed, but not a resend', async () => {
    const { send, upload, addPhoto } = await onSite();
    const [first] = await times(10, () => addPhoto('before'));
    expect(await verdict(addPhoto('before'))).toBe('too_many_photos');
    expect(await verdict(upload(first))).toBe('ok');
    expect(await verdict(addPhoto('after'))).toBe('ok');
    await deletePhoto(send, first.id);
    expect(await verdict(addPhoto('before'))).toBe('ok');
  });

  test.each([
    ['findings', { findings: ' ' }, ['before', 'after']],
    ['work done', { workDone: '' }, ['before', 'after']],
    ['a before photo', {}, ['after']],
    ['an after photo', {}, ['before']],
  ])('does not complete a visit without %s', async (_, typed, kinds) => {
    const { job, send, move, addPhoto } = await onSite();
    await putReport(send, sampleReport(job, typed));
    await Promise.all(kinds.map(kind => addPhoto(kind)));
    expect(await move('completed')).toBe('visit_incomplete');
    expect(await office.historyOf(job)).toEqual([]);
  });

  test('locks the report and photos of a completed visit, but takes a resend and a late photo', async () => {
    const { job, send, move, addPhoto } = await onSite();
    const put = typed => verdict(putReport(send, sampleReport(job, typed)));
    const before = await addPhoto('before');
    await addPhoto('after');
    expect([await put({ findings: 'A first try' }), await put()]).toEqual([
      'ok',
      'ok',
    ]);
    expect(await move('completed')).toBe('ok');

    expect(await put()).toBe('ok');
    expect(await put({ parts: [] })).toBe('report_completed');
    expect(await verdict(deletePhoto(send, before.id))).toBe('photo_locked');
    await addPhoto('after');
    const { report, photos } = await getVisit(send, job.id);
    expect(report).toEqual(sampleReport(job));
    expect(photos).toHaveLength(3);
  });

  test('closes a job as no access once, and only with its frontage photo', async () => {
    const { engineer, job, send, addPhoto } = await signedIn();
    const post = log => verdict(postNoAccess(send, log));
    for (const wrong of [
      samplePhoto(job, 'no_access'),
      await addPhoto('before'),
      await addPhoto('no_access', await office.addJob(engineer)),
    ]) {
      expect(await post(sampleLog(wrong, { jobId: job.id }))).toBe(
        'photo_missing',
      );
    }

    const photo = await addPhoto('no_access');
    const log = sampleLog(photo, { at: photo.takenAt, note: 'Dog barking' });
    expect(await post({ ...log, attempts: [] })).toBe('invalid_request');
    expect([await post(log), await post(log)]).toEqual(['ok', 'ok']);
    expect(await post(sampleLog(photo))).toBe('move_not_allowed');
    expect(await verdict(deletePhoto(send, photo.id))).toBe('photo_locked');
    expect(await office.historyOf(job)).toEqual(['no_access']);
    expect((await getVisit(send, job.id)).noAccess).toEqual({
      ...log,
      lat: null,
      lng: null,
    });
  });

  test('takes the photos and report of a cancelled job, but not its completion or log', async () => {
    const { job, send, move, addPhoto } = await onSite();
    await office.cancelJob(job);
    const [frontage] = await Promise.all(
      ['no_access', 'before', 'after'].map(kind => addPhoto(kind)),
    );
    await putReport(send, sampleReport(job));

    expect(await move('completed')).toBe('job_cancelled');
    expect(await verdict(postNoAccess(send, sampleLog(frontage)))).toBe(
      'job_cancelled',
    );
    expect(await getVisit(send, job.id)).toMatchObject({
      report: sampleReport(job),
      photos: { length: 3 },
      noAccess: null,
    });
  });

  test('hands the visit of a reassigned job to its new engineer, and hides it from the old', async () => {
    const { job, send, addPhoto } = await onSite();
    const photo = await addPhoto('no_access');
    const colleague = await signedIn();
    await office.reassignJob(job, colleague.engineer);

    const answers = await Promise.all(
      [
        getVisit(send, job.id),
        addPhoto('before'),
        putReport(send, sampleReport(job)),
        postNoAccess(send, sampleLog(photo)),
        getPhoto(send, photo.id),
        deletePhoto(send, photo.id),
      ].map(verdict),
    );
    expect(answers).toEqual([
      ...Array(4).fill('job_not_found'),
      ...Array(2).fill('photo_not_found'),
    ]);
    expect(await getVisit(colleague.send, job.id)).toEqual({
      ...emptyVisit,
      photos: [photo],
    });
  });
});
