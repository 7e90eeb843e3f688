import { getItemAsync } from 'expo-secure-store';
import { sessionStorage } from '../../src/adapters/native/session-storage.ts';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

test('a missing item is no session', async () => {
  getItemAsync.mockResolvedValue(null);

  expect(await sessionStorage.readSession()).toBeNull();
});

test('a locked keychain is an error, not a missing session', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(sessionStorage.readSession()).rejects.toThrow('User interaction is not allowed');
});
