import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, gap, themed } from '../../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

export function Panel({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...rest} />;
}

interface LinkProps {
  /** All that the row says, for a screen reader. */
  label: string;
  onPress(): unknown;
  children: ReactNode;
  aside?: ReactNode;
}

/** A panel that leads to another screen. */
export function PanelLink({ label, onPress, children, aside }: LinkProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.panel, styles.link]}
    >
      <View style={styles.words}>{children}</View>
      {aside}
      <Glyph name="chevron-right" />
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    panel: {
      gap: gap[12],
      padding: gap[16],
      borderRadius: corner.card,
      backgroundColor: palette.surface,
      boxShadow: palette.shadow,
    },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: gap[4],
      paddingVertical: gap[12],
      paddingRight: gap[8],
    },
    words: { flex: 1 },
  }),
);
