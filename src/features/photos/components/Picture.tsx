import { useCallback } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { useLoaded, useWork } from '../../../services/state';
import { Glyph } from '../../../shared/components/ui';
import { corner, paper, themed } from '../../../theme';

interface Props {
  id: string;
  label: string;
  height: DimensionValue;
  /** `cropped` fills the frame. `signature` is whole, on white. */
  look?: 'whole' | 'cropped' | 'signature';
}

export function Picture({ id, label, height, look = 'whole' }: Props) {
  const styles = useStyles();
  const { pictures } = useWork();
  const { value: uri, problem } = useLoaded(
    useCallback(() => pictures.uriOf(id), [pictures, id]),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={problem ? `${label}, not on this phone` : label}
      style={[
        styles.frame,
        look === 'signature' && Boolean(uri) && styles.paper,
        { height },
      ]}
    >
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMethod="resize"
          resizeMode={look === 'cropped' ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Glyph name={problem ? 'cloud-off-outline' : 'image-outline'} />
      )}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: corner.control,
      backgroundColor: palette.tones.neutral.tint,
    },
    paper: { backgroundColor: paper.white },
  }),
);
