import { StyleSheet, View } from 'react-native';
import { gap } from '../../../theme';
import { ActionButton, type Action } from './ActionButton';

/** Buttons side by side, or stacked when they don't fit. The last is the main one. */
export function ActionRow({ actions }: { actions: Action[] }) {
  return (
    <View style={styles.row}>
      {actions.map((action, index) => {
        const isMain = index === actions.length - 1;
        return (
          <View key={action.label} style={isMain ? styles.main : styles.other}>
            <ActionButton
              {...action}
              look={action.look ?? (isMain ? 'solid' : 'outline')}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gap[12] },
  main: { flexGrow: 2, maxWidth: '100%' },
  other: { flexGrow: 1, maxWidth: '100%' },
});
