import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '../../../theme';

interface Props {
  before?: ReactNode;
  after?: ReactNode;
  children: ReactNode;
}

/** A column that takes the width left by what stands before and after it. */
export function Beside({ before, after, children }: Props) {
  return (
    <View style={styles.row}>
      {before}
      <View style={styles.column}>{children}</View>
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap[8] },
  column: { flex: 1 },
});
