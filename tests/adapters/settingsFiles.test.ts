import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { settingsFiles } from '@/adapters/settingsFiles';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: jest.fn(),
      write: (text: string) => mockFiles.set(uri, text),
      text: async () => mockFiles.get(uri),
    };
  }),
  Directory: jest.fn((...segments: string[]) => {
    const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(segments.join('/')));
    return { exists: uris.length > 0, delete: () => uris.forEach((uri) => mockFiles.delete(uri)) };
  }),
}));

function mockPickedFile(text: string) {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    const uri = 'cache/DocumentPicker/copy.json';
    mockFiles.set(uri, text);
    return { canceled: false, assets: [{ name: 'beckon.json', uri, lastModified: 0 }] };
  });
}

beforeEach(() => mockFiles.clear());

test('shares the file that it has written', async () => {
  await settingsFiles.shareFile('beckon.json', '{}');

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(mockFiles.get(sharedUri)).toBe('{}');
});

test('offers files of every MIME type', async () => {
  mockPickedFile('{}');

  await settingsFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('measures a picked file whose provider reports no size', async () => {
  mockPickedFile('{"a":1}');

  expect(await settingsFiles.pickFile()).toMatchObject({ name: 'beckon.json', sizeBytes: 7 });
});

test('resolves to null when picking is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await settingsFiles.pickFile()).toBeNull();
});

test('deletes exported files and copies of picked files', async () => {
  mockPickedFile('{}');
  await settingsFiles.shareFile('beckon.json', '{}');
  await settingsFiles.pickFile();

  await settingsFiles.deleteFiles();

  expect(mockFiles.size).toBe(0);
});
