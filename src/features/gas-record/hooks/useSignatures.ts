import {
  signatureFields,
  storageKeyOf,
  type SignatureField,
} from '@fluebook/contract';
import { useImperativeHandle, useState } from 'react';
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
  /** Fields that were blank at signing, and are being filled in. */
  const [filling] = useState(() => new Set<string>());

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
    if (
      name === 'customerAbsentReason' ||
      !String(get(form.getValues(), name) ?? '').trim()
    ) {
      filling.add(name);
    }
    return filling.has(name) ? edit() : change(edit);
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
      filling.clear();
    },
  };
}

export type ChangeRecord = ReturnType<typeof useSignatures>['change'];
