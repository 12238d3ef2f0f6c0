import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

const mockTextsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      size: mockTextsByUri.get(uri)?.length,
      create: () => mockTextsByUri.set(uri, ''),
      write: (text) => mockTextsByUri.set(uri, text),
      text: async () => mockTextsByUri.get(uri),
      delete: () => mockTextsByUri.delete(uri),
    };
  }),
}));

beforeEach(() => mockTextsByUri.clear());

test('the share sheet receives a file that holds the text', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => (sharedText = mockTextsByUri.get(uri)));
  await deviceFiles.shareJsonFile('export.json', '{}');
  expect(sharedText).toBe('{}');
});

test('no copy remains, even when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Sharing failed'));
  await expect(deviceFiles.shareJsonFile('export.json', '{}')).rejects.toThrow('Sharing failed');
  expect(mockTextsByUri.size).toBe(0);
});

test('a picked file gives its size and text', async () => {
  mockTextsByUri.set('file:///picked.json', '{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked.json' }] });
  const file = await deviceFiles.pickFile();
  expect([file.sizeBytes, await file.readText()]).toEqual([2, '{}']);
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});
