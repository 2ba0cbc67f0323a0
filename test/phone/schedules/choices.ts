import { isActive, photosOfKind } from '@fluebook/contract';
import { deletionChange } from '../../../src/services/sync/changes';

/** Tells one saved change from any other, as the API sees it. */
export const markOf = ({ route, id, body }) =>
  ({
    'POST /jobs/:id/events': body?.id,
    'POST /no-access': body?.id,
    'POST /photos': body?.id,
    'POST /deletion-requests': body?.id,
    'PUT /reports/:id': body?.findings,
    'PUT /records/:id': body?.ownerName,
    'DELETE /photos/:id': `remove ${id}`,
    'POST /records/:id/issue': `issue ${id}`,
  }[route]);

const jpegSaying = (text: string) =>
  Buffer.from(`\xff\xd8${text}\xff\xd9`, 'latin1');

/**
 * What the screens would offer for a job. Each choice notes on `tap` what it
 * means to do, and once that is saved gives the marks of its changes, in order.
 */
export function choicesFor(phone, job, tap) {
  const { pictures, sharing, sync, stamp } = phone.work;
  const { photos } = sync.visitOf(job.id);
  const moved = move => [(tap.move = move).id];

  const setOff = () => phone.setOff(job).then(moved);
  const arrive = () => phone.move(job, 'on_site').then(moved);
  const stopSharing = () => sharing.stopSharing().then(() => []);

  async function noAccess() {
    const log = await phone.logNoAccess(job);
    return [log.photoId, ...moved(log)];
  }
  const addPhoto = kind => async () => {
    tap.bytes = jpegSaying(tap.text);
    tap.photo = await phone.addPhoto(job, kind, { bytes: tap.bytes });
    return [tap.photo.id];
  };
  async function removePhoto() {
    tap.removes = photos[0].id;
    await pictures.remove(photos[0]);
    return [`remove ${tap.removes}`];
  }
  async function saveReport() {
    tap.findings = tap.text;
    await phone.saveReport(job, { findings: tap.text });
    return [tap.text];
  }
  async function complete() {
    tap.findings = tap.text;
    return [
      tap.text,
      ...moved(await phone.complete(job, { findings: tap.text })),
    ];
  }
  async function issue() {
    const { signature } = await phone.signAndIssue(job, {
      ownerName: tap.text,
    });
    return [signature.id, tap.text, `issue ${job.id}`];
  }
  async function askForDeletion() {
    const { id } = stamp();
    await sync.save(deletionChange({ id }));
    return [id];
  }

  const lacking = ['before', 'after'].find(
    kind => photosOfKind(photos, kind).length === 0,
  );
  const onward = lacking ? addPhoto(lacking) : complete;
  return {
    assigned: [setOff, setOff, setOff, setOff, noAccess],
    travelling: [arrive, arrive, arrive, arrive, stopSharing, noAccess],
    on_site: [
      ...[onward, onward, onward, saveReport, addPhoto('before')],
      photos.length > 0 ? removePhoto : noAccess,
    ],
    completed: [issue],
    no_access: [askForDeletion],
  }[phone.statusOf(job)];
}

/** The job that an engineer would turn to, of those that the phone shows. */
export function jobInHand(phone, jobs, isFinished) {
  const shown = jobs.filter(job => phone.statusOf(job));
  return (
    shown.find(job => isActive(phone.statusOf(job))) ??
    shown.find(job => !isFinished(job))
  );
}
