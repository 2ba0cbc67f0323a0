import { useCallback } from 'react';
import { useWork } from '../../../services/state';
import { Page } from '../../../shared/components/layout';
import type { ScreenProps } from '../../../shared/routes';
import { PdfPane } from '../components/PdfPane';
import { useShareCertificate } from '../hooks/useShareCertificate';

export function CertificateScreen({ route }: ScreenProps<'Certificate'>) {
  const { certificate } = route.params;
  const { certificates } = useWork();
  const share = useShareCertificate(certificate);
  const load = useCallback(
    () => certificates.pdfOf(certificate),
    [certificates, certificate],
  );

  return (
    <Page
      title={certificate.serial}
      fixed
      actions={[
        {
          label: 'Resend',
          icon: 'share-variant-outline',
          busy: share.busy,
          onPress: share.run,
        },
      ]}
    >
      <PdfPane name="the certificate" load={load} />
    </Page>
  );
}
