import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, themed, TOUCH } from '../../theme';
import { Copy, Glyph, GlyphButton, type GlyphName } from '../components/ui';

interface Props {
  icon: GlyphName;
  title: string;
  onRemove?(): void;
  children: ReactNode;
}

/** One titled part of a form. Its band runs to the edges of the page. */
export function Chapter({ icon, title, onRemove, children }: Props) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.chapter}>
      <View style={styles.band}>
        <View style={styles.tile}>
          <Glyph name={icon} ink="brand" size={18} />
        </View>
        <Copy role="heading" kind="label" style={styles.title}>
          {title}
        </Copy>
        {onRemove && (
          <GlyphButton
            label={`Remove ${title.toLowerCase()}`}
            icon="delete-outline"
            ink="quiet"
            onPress={onRemove}
          />
        )}
      </View>
      {children}
    </View>
  );
}

/** Two fields side by side, or stacked where they would be too narrow. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {children.map((child, index) => (
        <View key={index} style={styles.half}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    chapter: { gap: gap[12], marginBottom: gap[8] },
    band: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: gap[8],
      minHeight: TOUCH,
      marginHorizontal: -gap[16],
      paddingLeft: gap[12],
      paddingRight: gap[4],
      borderLeftWidth: gap[4],
      borderColor: palette.brand,
      backgroundColor: palette.tones.neutral.tint,
    },
    tile: {
      padding: gap[4],
      borderRadius: gap[8],
      backgroundColor: palette.surface,
    },
    title: { flex: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: gap[12] },
    half: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
  }),
);
