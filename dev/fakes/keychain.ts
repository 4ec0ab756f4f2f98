import type { Keychain } from '../../src/device/storage';
import type { FakeContext } from './context';

const TOKEN_KEY = 'token';

export function createFakeKeychain({ appProcess, disk, settings }: FakeContext) {
  const table = disk.openTable<string>('keychain');

  const runUnlocked = <Result>(operation: () => Promise<Result>) =>
    appProcess.runOperation(() => {
      if (settings.get().isKeychainLocked) throw new Error('User interaction is not allowed.');
      return operation();
    });

  const keychain: Keychain = {
    getToken: () => runUnlocked(async () => (await table.getMany([TOKEN_KEY]))[0] ?? null),
    setToken: (token) => runUnlocked(() => table.setMany([[TOKEN_KEY, token]])),
    clearToken: () => runUnlocked(() => table.removeMany([TOKEN_KEY])),
  };

  return {
    ...keychain,
    setLocked: (isKeychainLocked: boolean) => settings.update({ isKeychainLocked }),
  };
}
