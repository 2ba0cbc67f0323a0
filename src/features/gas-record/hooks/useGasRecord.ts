import {
  answerProblems,
  issueProblems,
  recordSchema,
  withForcedAnswers,
  type FieldMessages,
  type GasRecord,
  type Job,
  type SignatureField,
} from '@fluebook/contract';
import { useEffect, useMemo, useState } from 'react';
import { useTask, useWork } from '../../../services/state';
import { issueChange, recordChange } from '../../../services/sync/changes';
import { issueKey } from '../../../services/sync/changes/record.change';
import { showToast } from '../../../shared/components/ui';
import { useDraftForm } from '../../../shared/forms';
import { useJobNavigation } from '../../../shared/useJobNavigation';
import { draftOf, newDraft } from '../record.utils';
import { useSignatures } from './useSignatures';

export function useGasRecord(job: Job, saved: GasRecord | null) {
  const { drafts, sync } = useWork();
  const { open } = useJobNavigation(job);
  const [blank] = useState(() => newDraft(job));
  const draft = useDraftForm(
    drafts.record,
    job.id,
    useMemo(() => (saved ? draftOf(saved) : blank), [saved, blank]),
  );
  const signatures = useSignatures(job.id, draft.form, draft.fields);
  const [signing, setSigning] = useState<SignatureField>();

  // Once a reopened record has been edited, a retry of its old issue must not send it off unchecked.
  const { edited } = draft;
  useEffect(() => {
    const oldIssue = sync.changes.get().get(issueKey(job.id));
    if (edited && oldIssue) {
      sync.queue.discard(oldIssue);
    }
  }, [edited, sync, job.id]);

  function checkBefore(
    step: string,
    rules?: (record: GasRecord) => FieldMessages,
  ) {
    const record = draft.check(recordSchema, values => values, rules);
    if (!record) {
      showToast({
        tone: 'warning',
        title: `Put the highlighted fields right before ${step}.`,
      });
    }
    return record && withForcedAnswers(record);
  }

  const saveThen = useTask(async (step: string, next: () => void) => {
    const record = checkBefore(step);
    if (record) {
      await draft.queue(recordChange(record));
      next();
    }
  }).run;

  const issue = useTask(async () => {
    const record = checkBefore('issuing', typed =>
      issueProblems(typed, sync.visitOf(job.id).photos),
    );
    if (record) {
      await draft.queue(recordChange(record), issueChange(record));
    }
  }).run;

  return {
    draft,
    signatures,
    signing,
    startSigning: (field: SignatureField) =>
      checkBefore('anyone signs', answerProblems) && setSigning(field),
    stopSigning: () => setSigning(undefined),
    preview: () => saveThen('previewing', () => open('Preview')),
    saveDraft: () =>
      saveThen('saving', () =>
        showToast({ tone: 'success', title: 'Draft saved.' }),
      ),
    issue,
  };
}
