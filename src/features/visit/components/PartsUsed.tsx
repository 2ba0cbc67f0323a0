import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ReportDraft } from '../../../services/drafts/schemas';
import { GlyphButton, Prompt, TextBox } from '../../../shared/components/ui';
import { AddAnother, Chapter } from '../../../shared/forms';
import { gap } from '../../../theme';

export function PartsUsed({
  form: { control, getValues },
}: {
  form: UseFormReturn<ReportDraft>;
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' });
  const [doomed, setDoomed] = useState<number>();
  const nameOf = (index: number) => getValues(`parts.${index}.name`).trim();

  function removeDoomed() {
    setDoomed(undefined);
    remove(doomed);
  }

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
            />
          </View>
          <View style={styles.bin}>
            <GlyphButton
              label={`Remove part ${index + 1}`}
              icon="delete-outline"
              ink="quiet"
              onPress={() => (nameOf(index) ? setDoomed(index) : remove(index))}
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
      {doomed !== undefined && (
        <Prompt
          icon="delete-outline"
          tone="warning"
          title="Remove this part?"
          message={nameOf(doomed)}
          confirm={{ label: 'Remove', look: 'danger', onPress: removeDoomed }}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </Chapter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap[8] },
  name: { flex: 1 },
  quantity: { width: 80 },
  bin: { marginTop: gap[24], marginLeft: -gap[8], marginRight: -gap[12] },
});
