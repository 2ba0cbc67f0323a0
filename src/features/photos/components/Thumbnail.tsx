import type { Photo } from '@fluebook/contract';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTask, useWork } from '../../../services/state';
import {
  ActionButton,
  ChoiceSheet,
  Copy,
  Notice,
  Tappable,
} from '../../../shared/components/ui';
import { gap } from '../../../theme';
import { useUpload } from '../hooks/useUpload';
import { Picture } from './Picture';
import { SourceChoices } from './SourceChoices';

export const TILE = 88;

export function Thumbnail({
  photo,
  name,
  removable,
}: {
  photo: Photo;
  name: string;
  removable?: boolean;
}) {
  const { pictures } = useWork();
  const { height } = useWindowDimensions();
  const { label, tone, failure } = useUpload(photo);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const remove = useTask(() => pictures.remove(photo), { inline: true });
  const problem = remove.problem ?? failure?.problem;

  return (
    <View style={styles.tile}>
      <Tappable
        aria-label={`${name}, ${label}`}
        onPress={() => setOpen(true)}
        style={styles.tile}
      >
        <Picture id={photo.id} label={name} height={TILE} look="cropped" />
        <Copy kind="label" ink={tone} centred>
          {label}
        </Copy>
      </Tappable>
      {failure && (
        <ActionButton
          label="Retry"
          spoken={`Retry ${name.toLowerCase()}`}
          look="outline"
          onPress={failure.retry}
        />
      )}
      {open && (
        <ChoiceSheet
          title={name}
          closeLabel="Close"
          onClose={close}
          choices={
            removable
              ? [
                  {
                    label: 'Remove photo',
                    icon: 'delete-outline',
                    look: 'danger',
                    onPress: remove.run,
                  },
                ]
              : []
          }
        >
          <Picture id={photo.id} label={name} height={0.4 * height} />
          {problem ? <Notice tone="danger" title={problem} /> : null}
          {failure && photo.kind !== 'no_access' && (
            <SourceChoices
              wanted={{ ...photo, most: 1, replaced: photo }}
              onAdded={close}
            />
          )}
        </ChoiceSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: TILE, gap: gap[4] } });
