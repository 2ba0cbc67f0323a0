import {
  limits,
  photosOfKind,
  type Photo,
  type PhotoKind,
} from '@fluebook/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoTitles } from '../../../services/sync/changes/photo.change';
import {
  ChoiceSheet,
  Copy,
  Glyph,
  Tappable,
} from '../../../shared/components/ui';
import { corner, gap, themed } from '../../../theme';
import { SourceChoices } from './SourceChoices';
import { Thumbnail, TILE } from './Thumbnail';

interface Props {
  jobId: string;
  kind: PhotoKind;
  /** All of the job's. */
  photos: Photo[];
  editable?: boolean;
}

export function PhotoSlot({ jobId, kind, photos, editable }: Props) {
  const styles = useStyles();
  const [adding, setAdding] = useState(false);
  const close = () => setAdding(false);
  const shown = photosOfKind(photos, kind);
  const most = limits.photosPerSlot - shown.length;
  const addLabel = `Add ${photoTitles[kind].toLowerCase()}`;

  return (
    <>
      <View style={styles.grid}>
        {shown.map((photo, index) => (
          <Thumbnail
            key={photo.id}
            photo={photo}
            name={`${photoTitles[kind]} ${index + 1}`}
            removable={editable}
          />
        ))}
        {editable && most > 0 && (
          <Tappable
            aria-label={addLabel}
            onPress={() => setAdding(true)}
            style={styles.add}
          >
            <Glyph name="camera-plus-outline" ink="brand" size={28} />
            <Copy kind="label" ink="brand">
              Add
            </Copy>
          </Tappable>
        )}
      </View>
      {editable && most <= 0 && (
        <Copy ink="quiet">
          That's all {limits.photosPerSlot} photos. Remove one to add another.
        </Copy>
      )}
      {adding && (
        <ChoiceSheet title={addLabel} choices={[]} onClose={close}>
          <SourceChoices wanted={{ jobId, kind, most }} onAdded={close} />
        </ChoiceSheet>
      )}
    </>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gap[8] },
    add: {
      width: TILE,
      height: TILE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.brand,
      borderRadius: corner.control,
      backgroundColor: palette.surface,
    },
  }),
);
