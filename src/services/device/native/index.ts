import { Platform } from 'react-native';
import type { PhoneSettings } from '../../../config/phoneSettings';
import type { Device } from '..';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { createCrashReports } from './crashReports';
import { files } from './files';
import { handset } from './handset';
import { JobMap } from './JobMap';
import { keychain } from './keychain';
import { createKeyValues } from './keyValues';
import { createLocator } from './locator';
import { createPdfView } from './PdfView';
import { shareSheet } from './shareSheet';
import { SignaturePad } from './SignaturePad';

export function createPhoneDevice(
  settings: PhoneSettings & { pdfPage: string },
): Device {
  // Google's map view crashes the app when it has no key.
  const mapsKey =
    Platform.OS === 'ios' ? settings.iosMapsKey : settings.androidMapsKey;

  return {
    crashReports: createCrashReports(settings.sentryDsn),
    keychain,
    keyValues: createKeyValues(),
    files,
    connectivity: createConnectivity(settings.apiUrl),
    locator: createLocator(),
    camera,
    handset,
    shareSheet,
    JobMap: mapsKey ? JobMap : undefined,
    SignaturePad,
    PdfView: createPdfView(settings.pdfPage),
  };
}
