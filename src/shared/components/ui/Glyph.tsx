import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, usePalette, type Tone } from '../../../theme';
import { useInk, type Ink } from './Copy';

export type GlyphName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** Decoration only: whatever it stands beside says the same in words. */
export function Glyph({
  name,
  ink = 'quiet',
  size = 22,
}: {
  name: GlyphName;
  ink?: Ink;
  size?: number;
}) {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={useInk(ink)}
      aria-hidden
    />
  );
}

/** The large round icon that heads a card. With no tone it is solid, as the logo is. */
export function Emblem({ name, tone }: { name: GlyphName; tone?: Tone }) {
  const palette = usePalette();
  const backgroundColor = tone ? palette.tones[tone].tint : palette.brand;
  return (
    <View style={[styles.emblem, { backgroundColor }]}>
      <Glyph name={name} ink={tone ?? 'onBrand'} size={tone ? 34 : 42} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 72,
    height: 72,
    borderRadius: corner.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
