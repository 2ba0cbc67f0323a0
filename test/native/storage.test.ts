import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as library from 'react-native-keychain';
import { keychain } from '../../src/services/device/native/keychain';
import { createKeyValues } from '../../src/services/device/native/keyValues';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(),
}));

test('the secret is one item that stays on this phone and needs no prompt', async () => {
  library.getGenericPassword.mockResolvedValueOnce({ password: 'tokens' });
  await keychain.write('tokens');
  expect(await keychain.read()).toBe('tokens');
  await keychain.clear();

  const [, secret, { service, ...options }] =
    library.setGenericPassword.mock.lastCall;
  expect(secret).toBe('tokens');
  expect(options).toEqual({
    accessible: 'this device only',
    storage: 'no prompt',
  });
  expect(library.getGenericPassword).toHaveBeenCalledWith({ service });
  expect(library.resetGenericPassword).toHaveBeenCalledWith({ service });
});

test('a failed read is not taken for an empty keychain', async () => {
  library.getGenericPassword
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('locked'));

  expect(await keychain.read()).toBeNull();
  await expect(keychain.read()).rejects.toThrow('locked');
});

test('a refused keychain write rejects', async () => {
  library.setGenericPassword.mockResolvedValueOnce(false);
  await expect(keychain.write('tokens')).rejects.toThrow('refused');
});

test('entries are written in one call, and a full disk is put in words', async () => {
  const setMany = jest.fn().mockRejectedValue(new Error('SQLITE_FULL'));
  createAsyncStorage.mockReturnValue({ setMany });

  await expect(createKeyValues().setMany({ a: '1', b: '2' })).rejects.toThrow(
    'Free some storage',
  );
  expect(setMany.mock.calls).toEqual([[{ a: '1', b: '2' }]]);
});
