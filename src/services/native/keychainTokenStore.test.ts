import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychainTokenStore } from './keychainTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const tokens = { accessToken: 'access', refreshToken: 'refresh' };
const serializedTokens = '{"accessToken":"access","refreshToken":"refresh"}';

it('saves tokens for this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({});
  await keychainTokenStore.saveTokens(tokens);
  expect(setGenericPassword).toHaveBeenCalledWith('tokens', serializedTokens, {
    service: 'com.gearproof.app.tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychainTokenStore.saveTokens(tokens)).rejects.toThrow('refused the write');
});

it('loads saved tokens', async () => {
  getGenericPassword.mockResolvedValue({ password: serializedTokens });
  expect(await keychainTokenStore.loadTokens()).toEqual(tokens);
});

it('loads null from an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychainTokenStore.loadTokens()).toBeNull();
});

it('clears the keychain item', async () => {
  await keychainTokenStore.clearTokens();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'com.gearproof.app.tokens' });
});
