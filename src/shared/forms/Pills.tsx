import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { corner, gap, themed } from '../../theme';
import { Copy, Glyph, Tappable } from '../components/ui';
import { useField, type FieldProps } from './formFields';
import { Marked } from './Marked';

export type Option = readonly [value: string | boolean, label: string];

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  /** The field holds a list of those that are ticked. */
  several?: boolean;
  /** Puts the pills beside the label. */
  inline?: boolean;
  /** An answer that a rule gives in place of the engineer, and why. */
  fixed?: { value: boolean; reason: string };
}

export function Pills<Values extends FieldValues>({
  label,
  options,
  several,
  inline,
  fixed,
  ...name
}: Props<Values>) {
  const styles = useStyles();
  const field = useField(name);
  const chosen: unknown[] = [fixed ? fixed.value : field.value].flat();
  const toggled = (value: unknown) =>
    chosen.includes(value)
      ? chosen.filter(other => other !== value)
      : [...chosen, value];

  return (
    <Marked name={field.name}>
      <View
        role={several ? 'group' : 'radiogroup'}
        aria-label={label}
        style={inline ? styles.beside : styles.above}
      >
        <Copy
          aria-hidden
          kind={inline ? 'body' : 'label'}
          ink={inline ? 'text' : 'quiet'}
          style={styles.label}
        >
          {label}
        </Copy>
        <View style={styles.pills}>
          {options.map(([value, text]) => {
            const checked = chosen.includes(value);
            return (
              <Tappable
                key={text}
                role={several ? 'checkbox' : 'radio'}
                aria-label={text}
                accessibilityHint={label}
                aria-checked={checked}
                disabled={Boolean(fixed)}
                onPress={() =>
                  several
                    ? field.onChange(toggled(value))
                    : checked || field.onChange(value)
                }
                style={[
                  styles.pill,
                  checked ? styles.checked : fixed && styles.barred,
                ]}
              >
                {checked && (
                  <Glyph
                    name={fixed ? 'lock' : 'check'}
                    ink="onBrand"
                    size={16}
                  />
                )}
                <Copy
                  kind={checked ? 'strong' : 'body'}
                  ink={checked ? 'onBrand' : 'text'}
                >
                  {text}
                </Copy>
              </Tappable>
            );
          })}
        </View>
      </View>
      {fixed && (
        <Copy kind="label" ink="danger">
          {fixed.reason}
        </Copy>
      )}
    </Marked>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    above: { gap: gap[4] },
    beside: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: gap[4],
    },
    label: { flexGrow: 1 },
    pills: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: gap[8],
      maxWidth: '100%',
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: gap[4],
      minWidth: 72,
      maxWidth: '100%',
      paddingHorizontal: gap[12],
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: corner.pill,
      backgroundColor: palette.surface,
    },
    checked: { borderColor: palette.brand, backgroundColor: palette.brand },
    barred: { opacity: 0.4 },
  }),
);
