import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../TokenStore';

const SERVICE = 'com.gearproof.app.tokens';

export const keychainTokenStore: TokenStore = {
  async loadTokens() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // AES_GCM would show a biometric prompt on every token rotation.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused the write to service "${SERVICE}"`);
    }
  },

  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
