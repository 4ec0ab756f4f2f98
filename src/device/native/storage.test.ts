import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

test('opens the database with the given name', () => {
  storage.openStore('user-1');

  expect(createAsyncStorage).toHaveBeenLastCalledWith('user-1');
});

test('returns null for a key that the library omits', async () => {
  createAsyncStorage.mockReturnValue({ getMany: async () => ({ stored: '' }) });

  const values = await storage.openStore('user-1').getMany(['stored', 'missing']);

  expect(values).toEqual({ stored: '', missing: null });
});

test('rejects when a write fails', async () => {
  createAsyncStorage.mockReturnValue({ setMany: () => Promise.reject(new Error('SQLITE_FULL')) });

  await expect(storage.openStore('user-1').setMany({ key: 'value' })).rejects.toThrow(
    'SQLITE_FULL',
  );
});
