import { checkLabels, flueTypeLabels, isDangerous } from '@fluebook/contract';
import { memo, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextBox } from '../../../shared/components/ui';
import { Pair, Pills, type Option } from '../../../shared/forms';
import type { RecordForm } from '../record.utils';

const YES_NO: Option[] = [
  [true, 'Yes'],
  [false, 'No'],
];
const NO_FLUE: Option[] = [[true, 'No flue']];
const DANGEROUS = {
  value: false,
  reason: 'Fixed to No by an Immediately Dangerous defect.',
};

// A pressure may be negative, and the decimal pads have no minus.
const signedKeypad = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

interface Props extends Pick<RecordForm, 'control' | 'setValue'> {
  id: string;
  index: number;
}

export const ApplianceChecks = memo(
  ({ control, setValue, id, index }: Props) => {
    const at = `appliances.${index}` as const;
    const flueless =
      useWatch({ control, name: `${at}.flueType` }) === 'flueless';
    const dangerous = useWatch({
      control,
      name: 'defects',
      compute: defects => isDangerous(defects, id),
    });

    // "No flue" and "Yes" are stored alike, so neither may pass for the other.
    const wasFlueless = useRef(flueless);
    useEffect(() => {
      if (wasFlueless.current !== flueless) {
        wasFlueless.current = flueless;
        setValue(`${at}.flueOk`, null);
      }
    }, [at, flueless, setValue]);

    const check = (name: keyof typeof checkLabels) => ({
      control,
      name: `${at}.${name}` as const,
      label: checkLabels[name],
      inline: true,
    });

    return (
      <>
        <Pair>
          <TextBox control={control} name={`${at}.location`} label="Location" />
          <TextBox control={control} name={`${at}.type`} label="Type" />
        </Pair>
        <Pair>
          <TextBox
            control={control}
            name={`${at}.make`}
            label="Make"
            autoCorrect={false}
          />
          <TextBox
            control={control}
            name={`${at}.model`}
            label="Model"
            autoCorrect={false}
          />
        </Pair>
        <Pills
          control={control}
          name={`${at}.flueType`}
          label="Flue type"
          options={Object.entries(flueTypeLabels)}
        />
        <Pair>
          <TextBox
            control={control}
            name={`${at}.operatingPressureMbar`}
            label="Pressure (mbar)"
            aria-label="Operating pressure (mbar)"
            keyboardType={signedKeypad}
          />
          <TextBox
            control={control}
            name={`${at}.coCo2Ratio`}
            label="CO/CO2 ratio"
            inputMode="decimal"
          />
        </Pair>
        <Pills {...check('safetyDeviceOk')} options={YES_NO} />
        <Pills {...check('ventilationOk')} options={YES_NO} />
        <Pills {...check('flueOk')} options={flueless ? NO_FLUE : YES_NO} />
        <Pills
          {...check('safeToUse')}
          options={YES_NO}
          fixed={dangerous ? DANGEROUS : undefined}
        />
      </>
    );
  },
);
