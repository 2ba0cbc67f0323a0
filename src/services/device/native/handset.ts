import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Platform } from 'react-native';
import { DeviceFault } from '../fault';
import type { Handset } from '../handset';
import { callLink, textLink } from '../phoneLinks';

async function open(link: string, faultMessage: string) {
  try {
    await Linking.openURL(link);
  } catch (error) {
    // iOS also rejects when its own "Call?" prompt is cancelled.
    const cancelled = Platform.OS === 'ios' && (await Linking.canOpenURL(link));
    if (!cancelled) {
      throw new DeviceFault(faultMessage, error);
    }
  }
}

export const handset: Handset = {
  call: async phone => open(callLink(phone), "This phone can't make calls."),

  composeText: async (phone, body) =>
    open(textLink(phone, body, Platform.OS), "This phone can't send texts."),

  openAppSettings: () =>
    Linking.openSettings().catch(error => {
      throw new DeviceFault(
        "Settings didn't open. Open it yourself and choose Fluebook.",
        error,
      );
    }),

  keepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
};
