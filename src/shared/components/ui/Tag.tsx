import { StyleSheet, View } from 'react-native';
import { corner, gap, usePalette, type Tone } from '../../../theme';
import { Copy } from './Copy';

export function Tag({ tone, label }: { tone: Tone; label: string }) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Copy kind="label" ink={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingVertical: gap[4],
    paddingHorizontal: gap[12],
    borderRadius: corner.pill,
  },
});
