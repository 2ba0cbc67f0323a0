import {
  completionProblems,
  reportSchema,
  type Job,
  type Report,
  type Visit,
} from '@fluebook/contract';
import { useEffect, useMemo } from 'react';
import type { ReportDraft } from '../../../services/drafts/schemas';
import { useTask, useWork } from '../../../services/state';
import { moveChange, reportChange } from '../../../services/sync/changes';
import { showToast } from '../../../shared/components/ui';
import { useDraftForm } from '../../../shared/forms';

const draftOf = (report: Report | null): ReportDraft => ({
  findings: report?.findings ?? '',
  workDone: report?.workDone ?? '',
  parts:
    report?.parts.map(({ name, qty }) => ({ name, qty: String(qty) })) ?? [],
});

export function useVisitReport(
  { id: jobId }: Job,
  { report, photos }: Visit,
  onCompleted: () => void,
) {
  const { drafts, sync, stamp } = useWork();
  const draft = useDraftForm(
    drafts.report,
    jobId,
    useMemo(() => draftOf(report), [report]),
  );
  const inputOf = (values: ReportDraft) => ({ ...values, jobId });

  const { unmarkFixed } = draft;
  useEffect(unmarkFixed, [unmarkFixed, photos]);

  const saveDraft = useTask(async () => {
    const checked = draft.check(reportSchema, inputOf);
    if (checked) {
      await draft.queue(reportChange(checked));
      showToast({ tone: 'success', title: 'Draft saved.' });
    }
  });

  const complete = useTask(async () => {
    const checked = draft.check(reportSchema, inputOf, typed =>
      completionProblems(typed, sync.visitOf(jobId).photos),
    );
    if (checked) {
      await draft.queue(
        reportChange(checked),
        moveChange({ ...stamp(), jobId, toStatus: 'completed' }),
      );
      onCompleted();
    }
  });

  return { draft, saveDraft: saveDraft.run, complete: complete.run };
}
