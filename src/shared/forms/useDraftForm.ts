import { fieldMessages, type FieldMessages } from '@fluebook/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { messageFor } from '../../services/api/errors';
import type { DraftStore } from '../../services/drafts/drafts.service';
import { useWork } from '../../services/state';
import type { Change } from '../../services/sync/change';
import { createFormFields } from './formFields';

/**
 * One of a job's forms, saved on the phone as it is typed. Until something is
 * typed it shows `start`, which must stay the same object while it is unchanged.
 */
export function useDraftForm<Values extends FieldValues>(
  drafts: DraftStore<Values>,
  jobId: string,
  start: Values,
) {
  const { sync } = useWork();
  const form = useForm<Values>({
    defaultValues: (drafts.get(jobId) ?? start) as DefaultValues<Values>,
  });
  const [fields] = useState(createFormFields);
  const [saveProblem, setSaveProblem] = useState<string>();
  const lastCheck = useRef<() => FieldMessages>(undefined);
  const [known] = useState(() => ({
    start,
    json: JSON.stringify(form.getValues()),
  }));
  const [edited, setEdited] = useState(drafts.get(jobId) !== undefined);

  useEffect(() => {
    if (!edited && known.start !== start) {
      Object.assign(known, { start, json: JSON.stringify(start) });
      form.reset(start);
    }
  }, [edited, form, known, start]);

  /** Marks nothing new: that waits for the next check. */
  const unmarkFixed = useCallback(() => {
    const marked = fields.problems.get();
    if (Object.keys(marked).length > 0) {
      fields.problems.set(
        Object.fromEntries(
          Object.entries(lastCheck.current?.() ?? {}).filter(
            ([name]) => name in marked,
          ),
        ),
      );
    }
  }, [fields]);

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json !== known.json) {
          known.json = json;
          setEdited(true);
          drafts
            .save(jobId, JSON.parse(json))
            .then(() => undefined, messageFor)
            .then(setSaveProblem);
          unmarkFixed();
        }
      },
    });
  }, [drafts, form, jobId, known, unmarkFixed]);

  return {
    form,
    fields,
    edited,
    saveProblem,
    unmarkFixed,

    /** Gives the form as the schema reads it, or points out what is wrong and gives nothing. */
    check<Checked>(
      schema: ZodType<Checked>,
      inputOf: (values: Values) => unknown,
      rules?: (checked: Checked) => FieldMessages,
    ) {
      const read = () => schema.safeParse(inputOf(form.getValues()));
      lastCheck.current = () => {
        const { data, error } = read();
        return error ? fieldMessages(error) : rules?.(data) ?? {};
      };
      const problems = lastCheck.current();
      fields.pointOut(problems);
      return Object.keys(problems).length === 0 ? read().data : undefined;
    },

    /** The queue takes over what was typed, so the draft goes. */
    async queue(...changes: Change[]) {
      const draft = drafts.get(jobId);
      await sync.save(...changes);
      setSaveProblem(undefined);
      await drafts.discard(jobId, draft);
    },
  };
}
