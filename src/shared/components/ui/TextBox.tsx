import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  corner,
  gap,
  lettering,
  themed,
  TOUCH,
  usePalette,
} from '../../../theme';
import { useField, type FieldProps } from '../../forms/formFields';
import { Copy } from './Copy';
import { FieldProblem } from './FieldProblem';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>,
    TextInputProps {
  trailing?: ReactNode;
}

/** A form's text field, with its label above and its error below. */
export function TextBox<Values extends FieldValues>({
  control,
  name,
  label,
  trailing,
  ...input
}: Props<Values>) {
  const styles = useStyles();
  const palette = usePalette();
  const { problem, ...field } = useField({ control, name });
  const [focused, setFocused] = useState(false);

  return (
    <View ref={field.anchor} collapsable={false} style={styles.field}>
      <Copy kind="label" ink="quiet" aria-hidden>
        {label}
      </Copy>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(problem) && styles.wrong,
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          placeholderTextColor={palette.quiet}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
      <FieldProblem message={problem} />
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    field: { gap: gap[4] },
    box: {
      flexDirection: 'row',
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: corner.control,
      backgroundColor: palette.surface,
    },
    focused: {
      borderColor: palette.brand,
      boxShadow: `0 0 0 1px ${palette.brand}`,
    },
    wrong: {
      borderColor: palette.tones.danger.ink,
      backgroundColor: palette.tones.danger.tint,
      boxShadow: 'none',
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH,
      padding: gap[12],
      fontSize: lettering.heading.fontSize,
      color: palette.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 2 * TOUCH,
      maxHeight: 5 * TOUCH,
      textAlignVertical: 'top',
    },
  }),
);
