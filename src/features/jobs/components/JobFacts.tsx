import { joined, statusLabels, type Job } from '@fluebook/contract';
import { Fact, Panel } from '../../../shared/components/ui';
import { dayAndTime } from '../../../shared/utils/time.utils';
import { visitTypeLabels } from '../jobs.utils';

export function JobFacts({ job }: { job: Job }) {
  const appliances = job.appliances.map(({ type, make, model, location }) =>
    joined([type, joined([make, model], ' '), location], ' · '),
  );
  const history = [
    { toStatus: 'assigned', at: job.createdAt } as const,
    ...job.events,
  ];

  return (
    <>
      <Panel>
        <Fact label={visitTypeLabels[job.visitType]}>{job.purpose}</Fact>
        <Fact label="Appliances">
          {appliances.length > 0 ? appliances : 'None on record.'}
        </Fact>
        <Fact label="Office notes">{job.officeNotes.trim() || 'None.'}</Fact>
      </Panel>
      <Panel>
        <Fact label="History">
          {history.map(
            ({ toStatus, at }) =>
              `${statusLabels[toStatus]} · ${dayAndTime(at)}`,
          )}
        </Fact>
      </Panel>
    </>
  );
}
