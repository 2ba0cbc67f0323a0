import { statusLabels, type Job, type Visit } from '@fluebook/contract';
import { Page } from '../../../shared/components/layout';
import { Notice, TextBox } from '../../../shared/components/ui';
import { Chapter, Marked } from '../../../shared/forms';
import { PhotoSlot } from '../../photos';
import { SyncBanner } from '../../sync';
import { useVisitReport } from '../hooks/useVisitReport';
import { photoSlots } from '../visit.utils';
import { PartsUsed } from './PartsUsed';

export function ReportForm({
  job,
  visit,
  onCompleted,
}: {
  job: Job;
  visit: Visit;
  onCompleted(): void;
}) {
  const { draft, saveDraft, complete } = useVisitReport(
    job,
    visit,
    onCompleted,
  );
  const { control } = draft.form;
  const onSite = job.status === 'on_site';
  const actions = [
    { label: 'Save draft', onPress: saveDraft },
    ...(onSite ? [{ label: 'Complete visit', onPress: complete }] : []),
  ];

  return (
    <Page
      title="Visit report"
      banner={<SyncBanner />}
      draft={draft}
      actions={actions}
    >
      {!onSite && (
        <Notice
          tone="warning"
          title={`This job is marked ${
            statusLabels[job.status]
          }, so the visit can't be completed.`}
          detail="Your photos and a saved draft still reach the office."
        />
      )}
      <Chapter icon="text-box-outline" title="The visit">
        <TextBox control={control} name="findings" label="Findings" multiline />
        <TextBox
          control={control}
          name="workDone"
          label="Work done"
          multiline
        />
      </Chapter>
      <PartsUsed form={draft.form} />
      {photoSlots.map(({ kind, title }) => (
        <Chapter key={kind} icon="camera-outline" title={title}>
          <Marked name={`photos.${kind}`}>
            <PhotoSlot
              jobId={job.id}
              kind={kind}
              photos={visit.photos}
              editable
            />
          </Marked>
        </Chapter>
      ))}
    </Page>
  );
}
