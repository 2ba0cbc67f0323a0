import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, themed } from '../../../theme';
import { ActionRow, type Action } from '../ui';

const DOUBLE_TAP_MS = 450;

/** Each screen's main button is in the same place, so a new bar lets a double tap go by. */
export function ActionBar({
  actions,
  homeBar,
}: {
  actions: Action[];
  homeBar: number;
}) {
  const styles = useStyles();
  const [armed, setArmed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.bar, { paddingBottom: homeBar + gap[12] }]}>
      <ActionRow actions={actions} />
      {!armed && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    bar: {
      paddingTop: gap[12],
      paddingHorizontal: gap[16],
      borderTopWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
  }),
);
