import { StyleSheet, View } from 'react-native';
import { corner, gap, themed } from '../../../theme';
import { Panel } from './Panel';

const LINE_WIDTHS = ['30%', '65%', '40%'] as const;

export function LoadingRows({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.rows}>
      {[1, 2, 3].map(row => (
        <Panel key={row}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Panel>
      ))}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    rows: { gap: gap[12] },
    line: {
      height: gap[12],
      borderRadius: corner.pill,
      backgroundColor: palette.divider,
    },
  }),
);
