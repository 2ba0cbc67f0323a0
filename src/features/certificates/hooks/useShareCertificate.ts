import type { Certificate } from '@fluebook/contract';
import { useTask, useWork } from '../../../services/state';

/** Says nothing afterwards, since the share sheet doesn't tell whether anything was sent. */
export function useShareCertificate(certificate: Certificate) {
  const { certificates } = useWork();
  return useTask(() => certificates.share(certificate));
}
