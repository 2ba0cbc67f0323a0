import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ReportDraft } from '../../../services/drafts/schemas';
import { GlyphButton, TextBox } from '../../../shared/components/ui';
import { AddAnother, Chapter } from '../../../shared/forms';
import { gap } from '../../../theme';

export function PartsUsed({ control }: { control: Control<ReportDraft> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' });

  return (
    <Chapter icon="cog-outline" title="Parts used">
      {fields.map(({ id }, index) => (
        <View
          key={id}
          role="group"
          aria-label={`Part ${index + 1}`}
          style={styles.row}
        >
          <View style={styles.name}>
            <TextBox
              control={control}
              name={`parts.${index}.name`}
              label="Part name"
            />
          </View>
          <View style={styles.quantity}>
            <TextBox
              control={control}
              name={`parts.${index}.qty`}
              label="Quantity"
              inputMode="numeric"
              selectTextOnFocus
              trailing={
                <GlyphButton
                  label={`Remove part ${index + 1}`}
                  icon="delete-outline"
                  ink="quiet"
                  onPress={() => remove(index)}
                />
              }
            />
          </View>
        </View>
      ))}
      <AddAnother
        name="parts"
        label="Add a part"
        count={fields.length}
        onPress={() => append({ name: '', qty: '1' })}
      />
    </Chapter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap[8] },
  name: { flex: 1 },
  quantity: { width: 116 },
});
