import { limits } from '@fluebook/contract';
import { ActionButton, Copy } from '../components/ui';
import { Marked } from './Marked';

interface Props {
  name: 'parts' | 'appliances' | 'defects';
  label: string;
  count: number;
  onPress(): void;
}

/** Ends a list in a form. */
export function AddAnother({ name, label, count, onPress }: Props) {
  return (
    <Marked name={name}>
      {count < limits[name] ? (
        <ActionButton
          label={label}
          icon="plus"
          look="outline"
          onPress={onPress}
        />
      ) : (
        <Copy ink="quiet">
          There is room for {limits[name]} {name} at most.
        </Copy>
      )}
    </Marked>
  );
}
