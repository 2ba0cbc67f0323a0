import { dayText, joined, type Certificate } from '@fluebook/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Copy, PanelLink } from '../../../shared/components/ui';

export const CertificateRow = memo(
  ({ certificate }: { certificate: Certificate }) => {
    const navigation = useNavigation();
    const { serial, address, nextDue, nextCheckBy } = certificate;
    const due = `Next due ${dayText(nextDue)}`;
    const sooner =
      nextCheckBy && `Next check needed by ${dayText(nextCheckBy)}`;

    return (
      <PanelLink
        label={joined([serial, address, due, sooner], ', ')}
        onPress={() => navigation.navigate('Certificate', { certificate })}
      >
        <Copy kind="label" ink="brand">
          {serial}
        </Copy>
        <Copy kind="strong">{address}</Copy>
        <Copy ink="quiet">{due}</Copy>
        {sooner ? (
          <Copy kind="label" ink="warning">
            {sooner}
          </Copy>
        ) : null}
      </PanelLink>
    );
  },
);
