import type { Job } from '@fluebook/contract';
import { ActionButton, Notice, Prompt } from '../../../shared/components/ui';
import { useStartTravel } from '../hooks/useStartTravel';

/** Also the confirmation, since Start travel can't be undone. */
export function StartTravelPrompt({
  job,
  onClose,
}: {
  job: Job;
  onClose(): void;
}) {
  const { run, problem } = useStartTravel(job, onClose);

  return (
    <Prompt
      icon="map-marker-radius-outline"
      title="Share your location?"
      message={`${job.customer.fullName} gets a link to follow you until you arrive. Starting travel can't be undone.`}
      onClose={onClose}
    >
      {problem ? <Notice tone="danger" title={problem} /> : null}
      <ActionButton
        label="Share location and start"
        onPress={() => run(true)}
      />
      <ActionButton
        label="Start without sharing"
        look="outline"
        onPress={() => run(false)}
      />
      <ActionButton label="Cancel" look="plain" onPress={onClose} />
    </Prompt>
  );
}
