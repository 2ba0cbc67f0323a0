import { categoryLabels } from '@fluebook/contract';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Copy, TextBox } from '../../../shared/components/ui';
import { AddAnother, Chapter, Pills } from '../../../shared/forms';
import type { ChangeRecord } from '../hooks/useSignatures';
import { newAppliance, newDefect, type RecordForm } from '../record.utils';
import { ApplianceChecks } from './ApplianceChecks';
import { DefectPlace, PlaceSheet } from './DefectPlace';

const unfocused = { shouldFocus: false };

/** The appliances, and the defects that belong to them or to the installation. */
export function Findings({
  form,
  change,
}: {
  form: RecordForm;
  change: ChangeRecord;
}) {
  const { control, setValue } = form;
  const appliances = useFieldArray({
    control,
    name: 'appliances',
    keyName: 'key',
  });
  const defects = useFieldArray({ control, name: 'defects', keyName: 'key' });
  const [placing, setPlacing] = useState<{
    onChoose(applianceId: string | null): void;
  }>();
  // iOS may refuse to open a sheet in the same moment that the warning closes.
  const askWhere = (onChoose: (applianceId: string | null) => void) =>
    change(() => setTimeout(() => setPlacing({ onChoose }), 100));

  function removeAppliance(id: string, index: number) {
    const itsDefects = form
      .getValues('defects')
      .flatMap((defect, position) =>
        defect.applianceId === id ? [position] : [],
      );
    change(() => {
      defects.remove(itsDefects);
      appliances.remove(index);
    }, `appliance ${index + 1}${itsDefects.length > 0 ? ' and its defects' : ''}`);
  }

  return (
    <>
      {appliances.fields.map(({ key, id }, index) => (
        <Chapter
          key={key}
          icon="water-boiler"
          title={`Appliance ${index + 1}`}
          onRemove={() => removeAppliance(id, index)}
        >
          <ApplianceChecks
            control={control}
            setValue={setValue}
            id={id}
            index={index}
          />
        </Chapter>
      ))}
      <AddAnother
        name="appliances"
        label="Add an appliance"
        count={appliances.fields.length}
        onPress={() =>
          change(() => appliances.append(newAppliance(), unfocused))
        }
      />

      {defects.fields.length === 0 && (
        <Chapter icon="alert-outline" title="Defects">
          <Copy ink="quiet">None recorded.</Copy>
        </Chapter>
      )}
      {defects.fields.map(({ key }, index) => (
        <Chapter
          key={key}
          icon="alert-outline"
          title={`Defect ${index + 1}`}
          onRemove={() =>
            change(() => defects.remove(index), `defect ${index + 1}`)
          }
        >
          <DefectPlace
            form={form}
            index={index}
            onPress={() =>
              askWhere(id => setValue(`defects.${index}.applianceId`, id))
            }
          />
          <Pills
            control={control}
            name={`defects.${index}.category`}
            label="Warning category"
            options={Object.entries(categoryLabels)}
          />
          <TextBox
            control={control}
            name={`defects.${index}.description`}
            label="Description"
            multiline
          />
          <TextBox
            control={control}
            name={`defects.${index}.actionTaken`}
            label="Action taken"
            multiline
          />
        </Chapter>
      ))}
      <AddAnother
        name="defects"
        label="Add a defect"
        count={defects.fields.length}
        onPress={() => askWhere(id => defects.append(newDefect(id), unfocused))}
      />

      {placing && (
        <PlaceSheet
          form={form}
          {...placing}
          onClose={() => setPlacing(undefined)}
        />
      )}
    </>
  );
}
