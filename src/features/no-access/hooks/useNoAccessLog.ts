import { noAccessSchema, type Job } from '@fluebook/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { NoAccessDraft } from '../../../services/drafts/schemas';
import { usePosition, useTask, useWork } from '../../../services/state';
import { noAccessChange } from '../../../services/sync/changes';
import { useDraftForm } from '../../../shared/forms';
import { useCamera } from '../../photos';

const blank: NoAccessDraft = { photo: null, attempts: [], note: '' };

export function useNoAccessLog(job: Job, onSaved: () => void) {
  const { drafts, pictures, stamp } = useWork();
  const draft = useDraftForm(drafts.noAccess, job.id, blank);
  const photo = useWatch({ control: draft.form.control, name: 'photo' });
  const { position } = usePosition({ prompt: true });
  const camera = useCamera();

  // A draft's photo is older than the screen if the app was closed behind the camera.
  const [openedAt] = useState(photo?.takenAt ?? stamp().at);
  const arrivedAt =
    job.events.filter(({ toStatus }) => toStatus === 'on_site').at(-1)?.at ??
    openedAt;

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
