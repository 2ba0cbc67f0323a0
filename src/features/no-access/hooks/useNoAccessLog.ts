import { noAccessSchema, type Job } from '@fluebook/contract';
import { differenceInMinutes } from 'date-fns';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { NoAccessDraft } from '../../../services/drafts/schemas';
import { usePosition, useTask, useWork } from '../../../services/state';
import { noAccessChange } from '../../../services/sync/changes';
import { useDraftForm } from '../../../shared/forms';
import { useCamera } from '../../photos';

const SAME_VISIT_MINUTES = 60;

const blank: NoAccessDraft = { photo: null, attempts: [], note: '' };

export function useNoAccessLog(job: Job, onSaved: () => void) {
  const { drafts, pictures, stamp } = useWork();
  const draft = useDraftForm(drafts.noAccess, job.id, blank);
  const photo = useWatch({ control: draft.form.control, name: 'photo' });
  const { position } = usePosition({ prompt: true });
  const camera = useCamera();

  // A draft outlives the app being closed behind the camera, but an old photo is of another visit.
  const [opened] = useState(() => {
    const { at } = stamp();
    const recent =
      photo && differenceInMinutes(at, photo.takenAt) < SAME_VISIT_MINUTES;
    return { at: recent ? photo.takenAt : at, withOldPhoto: photo && !recent };
  });
  useEffect(() => {
    if (opened.withOldPhoto) {
      draft.form.setValue('photo', null);
    }
  }, [draft.form, opened]);

  const lastMove = job.events.at(-1);
  const arrivedAt = lastMove?.toStatus === 'on_site' ? lastMove.at : opened.at;

  const takePhoto = useTask(async () => {
    const captured = await camera.take();
    if (captured) {
      await pictures.keep(job.id, 'no_access', captured, kept =>
        draft.form.setValue('photo', kept),
      );
    }
  });

  const save = useTask(async () => {
    const now = stamp();
    const log = draft.check(noAccessSchema, values => ({
      ...values,
      ...now,
      ...position,
      jobId: job.id,
      arrivedAt,
      photoId: values.photo?.id,
    }));
    if (log && photo) {
      await draft.queue(
        pictures.uploadOf(photo),
        noAccessChange({ ...log, ...now }),
      );
      onSaved();
    }
  });

  return {
    draft,
    photo,
    position,
    arrivedAt,
    cameraDenied: camera.denied,
    takePhoto,
    save: save.run,
  };
}
