import { attemptLabels, type Job } from '@fluebook/contract';
import { Page } from '../../../shared/components/layout';
import {
  ActionButton,
  Copy,
  Panel,
  TextBox,
} from '../../../shared/components/ui';
import { Chapter, Marked, Pills } from '../../../shared/forms';
import { CameraDenied, Picture } from '../../photos';
import { SyncBanner } from '../../sync';
import { useNoAccessLog } from '../hooks/useNoAccessLog';
import { TimeAndPlace } from './TimeAndPlace';

export function NoAccessForm({ job, onSaved }: { job: Job; onSaved(): void }) {
  const { draft, photo, position, arrivedAt, cameraDenied, takePhoto, save } =
    useNoAccessLog(job, onSaved);
  const { control } = draft.form;

  return (
    <Page
      title="No-access log"
      banner={<SyncBanner />}
      draft={draft}
      actions={[{ label: 'Save', onPress: save }]}
    >
      <Panel>
        <TimeAndPlace arrivedAt={arrivedAt} {...position} />
      </Panel>
      <Chapter icon="home-outline" title="Property frontage">
        {cameraDenied && (
          <CameraDenied advice="The camera is needed, because this photo must be taken here and now." />
        )}
        {photo && <Picture id={photo.id} label="Frontage photo" height={160} />}
        <Marked name="photoId">
          <ActionButton
            label={photo ? 'Take it again' : 'Take a photo'}
            icon="camera-outline"
            look="outline"
            busy={takePhoto.busy}
            onPress={takePhoto.run}
          />
        </Marked>
      </Chapter>
      <Chapter icon="door" title="What you tried">
        <Pills
          control={control}
          name="attempts"
          label="Attempts made"
          options={Object.entries(attemptLabels)}
          several
        />
        <TextBox
          control={control}
          name="note"
          label="Note (optional)"
          multiline
        />
      </Chapter>
      <Copy ink="quiet" centred>
        Saving closes the job as No access.
      </Copy>
    </Page>
  );
}
