import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StrandedDraft } from '../../../services/drafts/drafts.service';
import { Beside } from '../../../shared/components/layout';
import {
  ActionButton,
  Copy,
  Panel,
  Prompt,
  Tag,
} from '../../../shared/components/ui';
import { Picture } from '../../photos';

export function StrandedRow({ draft }: { draft: StrandedDraft }) {
  const navigation = useNavigation();
  const { jobId } = draft;
  const [asking, setAsking] = useState(false);

  return (
    <Panel>
      <Beside after={<Tag tone="warning" label="Draft" />}>
        <Copy kind="heading">{draft.title}</Copy>
      </Beside>
      <Copy kind="small" ink="quiet">
        {draft.jobLabel ?? 'This job'} was closed or taken off your list before
        this was sent.
      </Copy>
      {draft.text ? <Copy selectable>{draft.text}</Copy> : null}
      {draft.photo && (
        <Picture id={draft.photo.id} label="Its photo" height={160} />
      )}
      {jobId ? (
        <ActionButton
          label="Open the job"
          onPress={() =>
            navigation.navigate('JobDetail', { jobId }, { pop: true })
          }
        />
      ) : null}
      <ActionButton
        label="Discard"
        look="danger"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Prompt
          icon="delete-outline"
          tone="danger"
          title="Discard this draft?"
          message="It is only on this phone."
          confirm={{ label: 'Discard', look: 'danger', onPress: draft.discard }}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}
