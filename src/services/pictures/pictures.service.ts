import type { Photo, PhotoKind } from '@fluebook/contract';
import { v4 as newId } from 'uuid';
import { getPhoto } from '../api/endpoints/visit.api';
import { photoChange, removePhotoChange } from '../sync/changes';
import { photoIdIn } from '../sync/changes/photo.change';
import type { Sync } from '../sync/sync.service';
import { oneAtATime } from '../timing';
import type { WorkTools } from '../workTools';

/** How long after a job closes its pictures stay on the phone, once the server has them. */
const KEPT_MS = 24 * 3_600_000;
const SWEEP_AFTER_MS = 3_000;

/** A temporary file from the camera, or a signature's JPEG. */
type Source = { uri: string } | { base64: string };

/** The files of photos and signatures. */
export function openPictures(
  { storage, device: { files }, line, clock, serverTime, report }: WorkTools,
  sync: Sync,
  inDrafts: () => Photo[],
) {
  const folder = storage.folder('work');
  const fileOf = ({ id }: Pick<Photo, 'id'>) => `${folder}/${id}.jpg`;
  const uploadOf = (photo: Photo) =>
    photoChange({ ...photo, file: fileOf(photo) });
  // A sweep must not come between a file's arrival and the first reference to it.
  const inTurn = oneAtATime();
  let cancelSweep = () => {};
  let stopped = false;

  /** `refer` must queue the photo or put it in a draft. */
  const keep = (
    jobId: string,
    kind: PhotoKind,
    source: Source,
    refer: (photo: Photo) => unknown,
  ) =>
    inTurn(async () => {
      const photo = {
        id: newId(),
        jobId,
        kind,
        takenAt: serverTime().toISOString(),
      };
      await ('uri' in source
        ? files.keep(source.uri, fileOf(photo))
        : files.writeBase64(fileOf(photo), source.base64));
      await refer(photo);
      return photo;
    }).finally(sweepSoon);

  const unsentFiles = () =>
    [
      ...sync.queue.entries.get().map(({ change }) => change.photoId),
      ...sync.unreadableKeys.map(photoIdIn),
      ...inDrafts().map(({ id }) => id),
    ].map(id => id && fileOf({ id }));

  const recentFiles = () =>
    [...sync.jobs.get().values()]
      .filter(
        ({ closedAt }) =>
          !closedAt || serverTime().getTime() - Date.parse(closedAt) < KEPT_MS,
      )
      .flatMap(job => sync.visitOf(job.id).photos.map(fileOf));

  const removeAllBut = (wantedNow: () => (string | undefined)[]) =>
    inTurn(async () => {
      const present = await files.list(folder);
      const wanted = new Set(wantedNow());
      await Promise.all(
        present
          .filter(name => !wanted.has(name))
          .map(name => files.remove(name)),
      );
    }).catch(report);

  function sweepSoon() {
    cancelSweep();
    if (!stopped) {
      cancelSweep = clock.after(SWEEP_AFTER_MS, () =>
        removeAllBut(() => [...unsentFiles(), ...recentFiles()]),
      );
    }
  }
  const unsubscribe = sync.queue.entries.subscribe(sweepSoon);

  return {
    uploadOf,
    keep,

    add: (jobId: string, kind: PhotoKind, source: Source, replaced?: Photo) =>
      keep(jobId, kind, source, photo =>
        sync.save(
          ...(replaced ? [removePhotoChange(replaced)] : []),
          uploadOf(photo),
        ),
      ),

    remove: (photo: Photo) => sync.save(removePhotoChange(photo)),

    /** Fetches the picture if this phone doesn't have it. A full phone can still show it. */
    async uriOf(id: string) {
      const name = fileOf({ id });
      if (await files.exists(name)) {
        return files.uri(name);
      }
      const base64 = await getPhoto(line.send, id);
      // In turn, so that the sweep at sign-out comes after it.
      return inTurn(() => files.writeBase64(name, base64)).then(
        () => files.uri(name),
        () => `data:image/jpeg;base64,${base64}`,
      );
    },

    resume: sweepSoon,

    stop() {
      stopped = true;
      unsubscribe();
      cancelSweep();
    },

    takeLeave: () => removeAllBut(unsentFiles),
  };
}
