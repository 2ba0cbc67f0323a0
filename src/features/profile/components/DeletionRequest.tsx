import {
  ActionButton,
  Notice,
  Prompt,
  TextBox,
} from '../../../shared/components/ui';
import { useDeletionRequest } from '../hooks/useDeletionRequest';

export function DeletionRequest() {
  const { control, asking, setAsking, send, progress } = useDeletionRequest();
  return (
    <>
      {progress === 'sent' && (
        <Notice
          tone="success"
          title="Request sent; the office will contact you."
        />
      )}
      {progress === 'queued' && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title="Your deletion request will be sent when you're online."
        />
      )}
      {progress === 'stuck' && (
        <Notice
          tone="danger"
          title="Your deletion request wasn't sent."
          detail="Retry it from the sync queue."
        />
      )}
      <ActionButton
        label="Request data deletion"
        look="plain"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Prompt
          icon="account-remove-outline"
          tone="danger"
          title="Request data deletion?"
          message="This asks the office to delete your personal data. Gas safety records that you issued have to be kept."
          confirm={{
            label: 'Send request',
            busy: send.busy,
            onPress: send.run,
          }}
          onClose={() => setAsking(false)}
        >
          <TextBox
            control={control}
            name="reason"
            label="Reason (optional)"
            multiline
          />
          {send.problem ? <Notice tone="danger" title={send.problem} /> : null}
        </Prompt>
      )}
    </>
  );
}
