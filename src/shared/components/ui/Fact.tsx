import { StyleSheet, View } from 'react-native';
import { gap } from '../../../theme';
import { Copy } from './Copy';

/** A labelled value, of one line or several. */
export function Fact({
  label,
  children,
}: {
  label: string;
  children: string | string[];
}) {
  return (
    <View accessible style={styles.fact}>
      <Copy kind="label" ink="quiet">
        {label}
      </Copy>
      {[children].flat().map((line, index) => (
        <Copy key={index} selectable>
          {line}
        </Copy>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { gap: gap[4] },
});
