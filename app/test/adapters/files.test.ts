import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '../../src/adapters/native/files.ts';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write: async () => undefined })),
}));

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile(['text/csv'])).toBeNull();
});

test('a file name cannot leave the cache directory', async () => {
  await files.saveFile({ name: '../Dock 1/2.pdf', mimeType: 'application/pdf', bytes: new Uint8Array() });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/..-Dock-1-2.pdf', { mimeType: 'application/pdf' });
});
