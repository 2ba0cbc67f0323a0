import { StyleSheet, View } from 'react-native';
import { gap, type Tone } from '../../../theme';
import { ActionButton, type Action } from './ActionButton';
import { Copy } from './Copy';
import { Emblem, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  detail: string;
  action?: Action;
}

/** An empty or error state. */
export function NothingHere({
  icon,
  tone = 'brand',
  title,
  detail,
  action,
}: Props) {
  return (
    <View style={styles.room}>
      <Emblem name={icon} tone={tone} />
      <Copy kind="heading" centred>
        {title}
      </Copy>
      <Copy ink="quiet" centred>
        {detail}
      </Copy>
      {action && <ActionButton look="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: gap[12],
    padding: gap[32],
  },
});
