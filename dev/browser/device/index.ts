import type { Device } from '../../../src/services/device';
import { callLink, textLink } from '../../../src/services/device/phoneLinks';
import { simulator } from '../simulator';
import { camera } from './camera';
import { JobMap } from './JobMap';
import { connectivity, push } from './network';
import { PdfView } from './PdfView';
import { SignaturePad } from './SignaturePad';
import { files, keychain, keyValues } from './storage';

const { conditions, handedOver } = simulator;
const mayLocate = async () => !conditions.get().denyLocation;

export const browserDevice: Device = {
  keychain,
  keyValues,
  files,
  connectivity,
  push,
  camera,
  JobMap,
  SignaturePad,
  PdfView,

  locator: {
    isAllowed: mayLocate,
    askPermission: mayLocate,
    watch(listener) {
      const report = () =>
        listener(
          conditions.get().denyLocation ? null : conditions.get().position,
        );
      const first = setTimeout(report);
      const unsubscribe = conditions.subscribe(report);
      return () => {
        clearTimeout(first);
        unsubscribe();
      };
    },
  },

  handset: {
    call: async phone => handedOver.set(callLink(phone)),
    composeText: async (phone, body) =>
      handedOver.set(decodeURIComponent(textLink(phone, body, 'web'))),
    openAppSettings: async () => handedOver.set("The app's settings"),
    keepAwake: simulator.awake.set,
  },

  shareSheet: {
    async sharePdf({ name, fileName }) {
      Object.assign(document.createElement('a'), {
        href: await files.uri(name),
        download: fileName,
      }).click();
      handedOver.set(fileName);
    },
  },

  crashReports: { capture: error => console.error('Crash report:', error) },
};
