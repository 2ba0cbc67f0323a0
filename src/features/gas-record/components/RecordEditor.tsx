import {
  addressText,
  statusLabels,
  type Job,
  type Visit,
} from '@fluebook/contract';
import { Page } from '../../../shared/components/layout';
import {
  ActionButton,
  Notice,
  Prompt,
  TextBox,
} from '../../../shared/components/ui';
import { Chapter, Pills, type Option } from '../../../shared/forms';
import { RegistrationNotice } from '../../profile';
import { SyncBanner } from '../../sync';
import { useGasRecord } from '../hooks/useGasRecord';
import { Findings } from './Findings';
import { Signatures } from './Signatures';
import { SignatureScreen } from './SignatureScreen';

const PASS_FAIL: Option[] = [
  [true, 'Pass'],
  [false, 'Fail'],
];

export function RecordEditor({
  job,
  visit,
  rejection,
}: {
  job: Job;
  visit: Visit;
  rejection?: string;
}) {
  const {
    draft,
    signatures,
    signing,
    startSigning,
    stopSigning,
    preview,
    saveDraft,
    issue,
  } = useGasRecord(job, visit.record);
  const { form } = draft;
  const { question, change } = signatures;
  const completed = job.status === 'completed';
  const actions = [
    { label: 'Preview', onPress: preview },
    completed
      ? { label: 'Issue', onPress: issue }
      : { label: 'Save draft', onPress: saveDraft },
  ];

  function copyCustomer() {
    form.setValue('ownerName', job.customer.fullName);
    form.setValue('ownerAddress', addressText(job.customer));
  }

  return (
    <Page
      title="Gas safety record"
      banner={<SyncBanner />}
      draft={draft}
      actions={signing ? [] : actions}
    >
      {rejection ? (
        <Notice
          tone="danger"
          title="This record wasn't issued."
          detail={rejection}
        />
      ) : null}
      {completed ? (
        !rejection && <RegistrationNotice />
      ) : (
        <Notice
          tone="warning"
          title={`This job is marked ${
            statusLabels[job.status]
          }, so its record can't be issued.`}
          detail="A saved draft still reaches the office."
        />
      )}
      <Chapter icon="home-account" title="Landlord or owner">
        <TextBox
          control={form.control}
          name="ownerName"
          label="Owner's name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextBox
          control={form.control}
          name="ownerAddress"
          label="Owner's address"
          autoCapitalize="words"
          multiline
        />
        <ActionButton
          label="Same as customer"
          icon="content-copy"
          look="outline"
          onPress={() => change(copyCustomer)}
        />
      </Chapter>
      <Findings form={form} change={change} />
      <Chapter icon="gauge" title="Installation">
        <Pills
          control={form.control}
          name="tightnessPass"
          label="Gas tightness"
          options={PASS_FAIL}
          inline
        />
      </Chapter>
      <Signatures form={form} photos={visit.photos} onSign={startSigning} />

      {signing && (
        <SignatureScreen
          field={signing}
          onSigned={signatures.sign}
          onClose={stopSigning}
        />
      )}
      {question && (
        <Prompt
          icon={question.removing ? 'delete-outline' : 'draw'}
          tone="warning"
          title={
            question.removing
              ? `Remove ${question.removing}?`
              : 'Change a signed record?'
          }
          message={
            question.unsigns
              ? 'This clears the signatures, and the record must be signed again.'
              : 'What you entered there will be lost.'
          }
          confirm={{
            label: question.removing ? 'Remove' : 'Clear signatures',
            look: 'danger',
            onPress: question.confirm,
          }}
          onClose={question.cancel}
        />
      )}
    </Page>
  );
}
