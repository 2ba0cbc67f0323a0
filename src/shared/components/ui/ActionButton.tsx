import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, gap, themed } from '../../../theme';
import { Copy, useInk, type Ink } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

const inks = {
  solid: 'onBrand',
  outline: 'brand',
  plain: 'brand',
  danger: 'danger',
  disabled: 'quiet',
} satisfies Record<string, Ink>;

export interface Action {
  label: string;
  onPress(): unknown;
  icon?: GlyphName;
  look?: keyof typeof inks;
  busy?: boolean;
  /** For a screen reader, where the label alone would be ambiguous. */
  spoken?: string;
}

export function ActionButton({
  label,
  onPress,
  icon,
  look = 'solid',
  busy,
  spoken,
}: Action) {
  const styles = useStyles();
  const ink = inks[look];
  const spinner = <ActivityIndicator color={useInk(ink)} aria-hidden />;
  return (
    <Tappable
      onPress={onPress}
      disabled={look === 'disabled'}
      aria-label={spoken ?? label}
      aria-busy={busy}
      style={[styles.button, styles[look]]}
    >
      {busy ? spinner : icon && <Glyph name={icon} ink={ink} size={20} />}
      <Copy kind="strong" ink={ink} centred>
        {label}
      </Copy>
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: gap[8],
      padding: gap[12],
      borderRadius: corner.control,
    },
    solid: { backgroundColor: palette.brand },
    outline: {
      borderWidth: 1,
      borderColor: palette.brand,
      backgroundColor: palette.surface,
    },
    plain: {},
    danger: {
      borderWidth: 1,
      borderColor: palette.tones.danger.ink,
      backgroundColor: palette.surface,
    },
    disabled: { backgroundColor: palette.tones.neutral.tint },
  }),
);
