import {
  signatureFields,
  storageKeyOf,
  type SignatureField,
} from '@fluebook/contract';
import { useImperativeHandle, useRef, useState } from 'react';
import { get } from 'react-hook-form';
import { useWork } from '../../../services/state';
import type { FormFields } from '../../../shared/forms/formFields';
import type { RecordForm } from '../record.utils';

interface Question {
  /** What is being removed, if that is the edit. */
  removing?: string;
  unsigns: boolean;
  confirm(): void;
}

/** A signature stands for the answers that it was made under. */
export function useSignatures(
  jobId: string,
  form: RecordForm,
  fields: FormFields,
) {
  const { pictures, sync } = useWork();
  const [question, setQuestion] = useState<Question>();
  const signedUnder = useRef<string>(undefined);
  signedUnder.current ??= JSON.stringify(form.getValues());

  function setSignature(field: SignatureField, key: string | null) {
    const old = sync
      .visitOf(jobId)
      .photos.find(photo => storageKeyOf(photo) === form.getValues(field));
    form.setValue(field, key);
    if (old) {
      // One left behind on a full phone is on no record, and does no harm.
      pictures.remove(old).catch(() => {});
    }
  }

  /** Asks first if the edit removes something, or would clear the signatures. */
  function change(edit: () => void, removing?: string) {
    const unsigns = signatureFields.some(field => form.getValues(field));
    if (!unsigns && !removing) {
      return edit();
    }
    setQuestion({
      removing,
      unsigns,
      confirm() {
        setQuestion(undefined);
        signatureFields.forEach(field => setSignature(field, null));
        edit();
      },
    });
  }

  useImperativeHandle(fields.gate, () => (name: string, edit: () => void) => {
    const signed = signatureFields.some(field => form.getValues(field));
    const answer =
      signed && name !== 'customerAbsentReason'
        ? get(JSON.parse(signedUnder.current ?? '{}'), name)
        : null;
    return String(answer ?? '').trim() ? change(edit) : edit();
  });

  return {
    change,
    question: question && { ...question, cancel: () => setQuestion(undefined) },

    async sign(field: SignatureField, base64: string) {
      setSignature(
        field,
        storageKeyOf(await pictures.add(jobId, 'signature', { base64 })),
      );
      if (field === 'customerSignatureKey') {
        form.setValue('customerAbsentReason', '');
      }
      signedUnder.current = JSON.stringify(form.getValues());
    },
  };
}

export type ChangeRecord = ReturnType<typeof useSignatures>['change'];
