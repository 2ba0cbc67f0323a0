import { StyleSheet, Text, type TextProps } from 'react-native';
import { lettering, usePalette, type Tone } from '../../../theme';

export type Ink = Tone | 'text' | 'quiet' | 'onBrand' | 'onHeader';

export function useInk(ink: Ink): string {
  const palette = usePalette();
  switch (ink) {
    case 'text':
    case 'quiet':
    case 'onBrand':
    case 'onHeader':
      return palette[ink];
    default:
      return palette.tones[ink].ink;
  }
}

interface Props extends TextProps {
  kind?: keyof typeof lettering;
  ink?: Ink;
  centred?: boolean;
}

/** All of the app's text. */
export function Copy({
  kind = 'body',
  ink = 'text',
  centred,
  style,
  ...rest
}: Props) {
  const color = useInk(ink);
  return (
    <Text
      style={[
        lettering[kind],
        styles.wrapping,
        { color },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
