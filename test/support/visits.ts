import { randomUUID } from 'node:crypto';
import {
  jpeg,
  sampleLog,
  samplePhoto,
  sampleRecord,
  sampleReport,
  signatureJpeg,
} from './samples';

export function photoForm(photo, bytes = jpeg, fileName = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), fileName);
  Object.entries(photo).forEach(([name, value]) => form.append(name, value));
  return form;
}

/** An engineer's work, done straight against the API. */
export function visitTools(api) {
  const move = (job, toStatus: string, rest = {}) =>
    api.post(`/jobs/${job.id}/events`, {
      id: randomUUID(),
      toStatus,
      at: new Date().toISOString(),
      ...rest,
    });
  const upload = (photo, bytes?, fileName?) =>
    api.post('/photos', photoForm(photo, bytes, fileName));

  async function completeVisit(job, rest = {}) {
    await upload(samplePhoto(job, 'before'));
    await upload(samplePhoto(job, 'after'));
    await api.put(`/reports/${job.id}`, sampleReport(job));
    return move(job, 'completed', rest);
  }

  async function signedDraft(job, overrides = {}) {
    const { body } = await upload(samplePhoto(job, 'signature'), signatureJpeg);
    const record = sampleRecord(job, {
      engineerSignatureKey: body.storageKey,
      ...overrides,
    });
    await api.put(`/records/${job.id}`, record);
    return record;
  }

  async function logNoAccess(job, overrides = {}) {
    const photo = samplePhoto(job, 'no_access');
    await upload(photo);
    return api.post('/no-access', sampleLog(photo, overrides));
  }

  async function share(job) {
    await move(job, 'travelling');
    const { body: link } = await api.post('/tracking', {
      id: randomUUID(),
      jobId: job.id,
    });
    await api.patch(`/tracking/${link.id}`, {
      lat: 53.8123,
      lng: -1.5432,
      etaMinutes: 12,
    });
    return link;
  }

  return {
    move,
    upload,
    completeVisit,
    signedDraft,
    logNoAccess,
    share,
    issue: job => api.post(`/records/${job.id}/issue`),
  };
}
