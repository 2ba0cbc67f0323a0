import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../storage';

const service = 'uk.fluebook.engineer.session';

export const keychain: Keychain = {
  async read() {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },

  async write(secret) {
    const saved = await setGenericPassword('session', secret, {
      service,
      // A token refresh can land after the phone has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain refused the session.');
    }
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
