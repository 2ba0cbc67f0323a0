import {
  signatureFields,
  storageKeyOf,
  type Photo,
  type SignatureField,
} from '@fluebook/contract';
import { useWatch } from 'react-hook-form';
import { ActionButton, Copy, TextBox } from '../../../shared/components/ui';
import { Chapter, Marked } from '../../../shared/forms';
import { Picture } from '../../photos';
import type { RecordForm } from '../record.utils';
import { signers } from './SignatureScreen';

interface Props {
  form: RecordForm;
  photos: Photo[];
  onSign(field: SignatureField): void;
}

export function Signatures({ form: { control }, photos, onSign }: Props) {
  const keys = useWatch({ control, name: signatureFields });
  const [, customerKey] = keys;

  return (
    <Chapter icon="draw" title="Signatures">
      {signatureFields.map((field, index) => {
        const { title } = signers[field];
        const photo = photos.find(known => storageKeyOf(known) === keys[index]);
        const label = keys[index] ? 'Sign again' : 'Sign';
        return (
          <Marked key={field} name={field}>
            <Copy kind="label" ink="quiet">
              {title}
            </Copy>
            {photo && (
              <Picture
                id={photo.id}
                label={title}
                height={96}
                look="signature"
              />
            )}
            <ActionButton
              label={label}
              spoken={`${label}, ${title}`}
              icon="draw"
              look="outline"
              onPress={() => onSign(field)}
            />
          </Marked>
        );
      })}
      {!customerKey && (
        <TextBox
          control={control}
          name="customerAbsentReason"
          label="Customer not present? Give the reason"
        />
      )}
    </Chapter>
  );
}
