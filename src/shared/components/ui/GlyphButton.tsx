import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, themed } from '../../../theme';
import { useInk, type Ink } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon: GlyphName;
  onPress(): unknown;
  ink?: Ink;
  tinted?: boolean;
  busy?: boolean;
}

export function GlyphButton({
  label,
  icon,
  onPress,
  ink = 'brand',
  tinted,
  busy,
}: Props) {
  const styles = useStyles();
  const color = useInk(ink);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, tinted && styles.tinted]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Glyph name={icon} ink={ink} size={24} />
      )}
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: corner.pill,
    },
    tinted: { backgroundColor: palette.tones.brand.tint },
  }),
);
