import type { Photo, Report } from '@fluebook/contract';
import { partText } from '../../../services/drafts/readable';
import { Copy, Fact, Panel } from '../../../shared/components/ui';
import { PhotoSlot } from '../../photos';
import { photoSlots } from '../visit.utils';

export function CompletedReport({
  report,
  photos,
}: {
  report: Report;
  photos: Photo[];
}) {
  return (
    <>
      <Panel>
        <Fact label="Findings">{report.findings}</Fact>
        <Fact label="Work done">{report.workDone}</Fact>
        <Fact label="Parts used">
          {report.parts.length > 0 ? report.parts.map(partText) : 'None.'}
        </Fact>
      </Panel>
      {photoSlots.map(({ kind, title }) => (
        <Panel key={kind}>
          <Copy role="heading" kind="label" ink="quiet">
            {title}
          </Copy>
          <PhotoSlot jobId={report.jobId} kind={kind} photos={photos} />
        </Panel>
      ))}
    </>
  );
}
