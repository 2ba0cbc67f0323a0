import { applianceName, INSTALLATION } from '@fluebook/contract';
import { useWatch } from 'react-hook-form';
import { ChoiceSheet, Fact, PanelLink } from '../../../shared/components/ui';
import type { RecordDraft } from '../../../services/drafts/schemas';
import type { RecordForm } from '../record.utils';

const placesOf = (appliances: RecordDraft['appliances']) => [
  ...appliances.map((appliance, index) => ({
    id: appliance.id,
    label: applianceName(appliance, index),
  })),
  { id: null, label: INSTALLATION },
];

export function DefectPlace({
  form: { control },
  index,
  onPress,
}: {
  form: RecordForm;
  index: number;
  onPress(): void;
}) {
  const place = useWatch({
    control,
    name: ['appliances', `defects.${index}.applianceId`],
    compute: ([appliances, applianceId]) =>
      placesOf(appliances).find(({ id }) => id === applianceId)?.label ??
      INSTALLATION,
  });
  return (
    <PanelLink label={`Where, ${place}`} onPress={onPress}>
      <Fact label="Where">{place}</Fact>
    </PanelLink>
  );
}

export function PlaceSheet({
  form,
  onChoose,
  onClose,
}: {
  form: RecordForm;
  onChoose(applianceId: string | null): void;
  onClose(): void;
}) {
  const choices = placesOf(form.getValues('appliances')).map(
    ({ id, label }) => ({
      label,
      onPress() {
        onClose();
        onChoose(id);
      },
    }),
  );
  return (
    <ChoiceSheet
      title="Where is the defect?"
      choices={choices}
      onClose={onClose}
    />
  );
}
