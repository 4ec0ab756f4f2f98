import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-prompt' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entriesByService = new Map();
  getGenericPassword.mockImplementation(
    async ({ service }) => entriesByService.get(service) ?? false,
  );
  resetGenericPassword.mockImplementation(async ({ service }) => entriesByService.delete(service));
  setGenericPassword.mockImplementation(async (username, password, { service }) => {
    entriesByService.set(service, { username, password });
    return { service };
  });
});

test('reads back a stored token', async () => {
  await keychain.setToken('secret');

  expect(await keychain.getToken()).toBe('secret');
});

test('reads null after the token is cleared', async () => {
  await keychain.setToken('secret');

  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

test('stores the token on this device only, without a biometric prompt', async () => {
  await keychain.setToken('secret');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'this-device-only',
    storage: 'no-prompt',
  });
});

test('rejects when the keychain is locked', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keychain.getToken()).rejects.toThrow('not allowed');
});

test('rejects when the token is not stored', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setToken('secret')).rejects.toThrow('returned false');
});
