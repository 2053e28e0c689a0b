import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../secureStore';

/** One keychain service for each key, so that writing one value cannot damage another. */
function getService(key: string): string {
  return `org.waypost.app.${key}`;
}

export function createSecureStore(): SecureStore {
  async function getValue(key: string) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials === false ? null : credentials.password;
  }

  return {
    getValue,

    async setValue(key, value) {
      await setGenericPassword(key, value, {
        service: getService(key),
        // Readable by a background sync on a locked phone, and never restored to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      // Some Android keystores accept a value that they cannot decrypt.
      if ((await getValue(key)) !== value) {
        throw new Error(`The keychain did not store the value of ${key}`);
      }
    },

    async deleteValue(key) {
      await resetGenericPassword({ service: getService(key) });
    },
  };
}
