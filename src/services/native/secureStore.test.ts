import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createSecureStore } from './secureStore';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const store = createSecureStore();

it('reads an absent key as null', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await store.getValue('session')).toBeNull();
});

it('rejects when the keychain is unreadable', async () => {
  getGenericPassword.mockRejectedValue(
    new Error('User interaction is not allowed.'),
  );
  await expect(store.getValue('session')).rejects.toThrow('not allowed');
});

it('stores a value under its own service, on this phone only and without a prompt', async () => {
  getGenericPassword.mockResolvedValue({ password: 'tokens' });
  await store.setValue('session', 'tokens');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
    service: 'org.waypost.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects a write that cannot be read back', async () => {
  getGenericPassword.mockResolvedValue(false);
  await expect(store.setValue('session', 'tokens')).rejects.toThrow(
    'did not store',
  );
});

it('deletes only the service of the key', async () => {
  await store.deleteValue('session');
  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'org.waypost.app.session',
  });
});
