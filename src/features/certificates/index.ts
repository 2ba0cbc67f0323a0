export { PdfPane } from './components/PdfPane';
export { useShareCertificate } from './hooks/useShareCertificate';
export { CertificateScreen } from './screens/CertificateScreen';
export { CertificatesScreen } from './screens/CertificatesScreen';
