import { postcodeText, surnameOf, type Job } from '@fluebook/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDevice, useOccupant, useTask } from '../../../services/state';
import { ActionButton, Notice, Prompt } from '../../../shared/components/ui';

/** Why travel can't start: another job is still active. */
export function OtherJobPrompt({
  job,
  onClose,
}: {
  job: Job;
  onClose(): void;
}) {
  const navigation = useNavigation();
  const { handset } = useDevice();
  const { company } = useOccupant().account;
  const call = useTask(() => handset.call(company.phone), { inline: true });
  const { fullName, postcode } = job.customer;

  function goThere() {
    onClose();
    navigation.dispatch(StackActions.push('JobDetail', { jobId: job.id }));
  }

  return (
    <Prompt
      icon="progress-wrench"
      tone="warning"
      title="Finish your current job first"
      message={`Job ${job.reference} (${surnameOf(fullName)}, ${postcodeText(
        postcode,
      )}) is still under way. If you can't finish it, the office can cancel it.`}
      onClose={onClose}
    >
      {call.problem ? <Notice tone="danger" title={call.problem} /> : null}
      <ActionButton label="Go to that job" onPress={goThere} />
      <ActionButton label="Call the office" look="outline" onPress={call.run} />
      <ActionButton label="Cancel" look="plain" onPress={onClose} />
    </Prompt>
  );
}
