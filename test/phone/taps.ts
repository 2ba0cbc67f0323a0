import { storageKeyOf } from '@fluebook/contract';
import {
  issueChange,
  moveChange,
  noAccessChange,
  recordChange,
  reportChange,
} from '../../src/services/sync/changes';
import { needsAttention } from '../../src/services/sync/sync.service';
import {
  jpeg,
  sampleLog,
  sampleRecord,
  sampleReport,
  signatureJpeg,
} from '../support/samples';

export const fromCamera = (bytes = jpeg) => ({
  uri: `data:image/jpeg;base64,${bytes.toString('base64')}`,
});

/** What the screens' buttons ask of the services. Each gives what it saved. */
export function tapsOn(phone) {
  async function move(job, toStatus, ...first) {
    const made = { ...phone.work.stamp(), jobId: job.id, toStatus };
    await phone.sync.save(...first, moveChange(made));
    return made;
  }

  return {
    move,

    async setOff(job) {
      const { sharing } = phone.work;
      const made = await move(job, 'travelling');
      await sharing.startSharing(job.id);
      return made;
    },

    addPhoto: (job, kind, { bytes = jpeg, replaced = undefined } = {}) =>
      phone.work.pictures.add(job.id, kind, fromCamera(bytes), replaced),

    saveReport: (job, typed = {}) =>
      phone.sync.save(reportChange(sampleReport(job, typed))),

    complete: (job, typed = {}) =>
      move(job, 'completed', reportChange(sampleReport(job, typed))),

    async logNoAccess(job) {
      const { pictures, sync, stamp } = phone.work;
      let log;
      const photo = await pictures.keep(
        job.id,
        'no_access',
        fromCamera(),
        kept => {
          log = sampleLog(kept, stamp());
          return sync.save(pictures.uploadOf(kept), noAccessChange(log));
        },
      );
      return { ...log, toStatus: 'no_access', photo };
    },

    async signAndIssue(job, typed = {}) {
      const { pictures, sync } = phone.work;
      const signature = await pictures.add(job.id, 'signature', {
        base64: signatureJpeg.toString('base64'),
      });
      const record = sampleRecord(job, {
        engineerSignatureKey: storageKeyOf(signature),
        ...typed,
      });
      await sync.save(recordChange(record), issueChange(record));
      return { signature, record };
    },

    retryAll: () =>
      Promise.all(
        phone.changes().filter(needsAttention).map(phone.sync.queue.retry),
      ),
  };
}
