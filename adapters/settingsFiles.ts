import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SettingsFiles } from '@/ports/settingsFiles';

const EXPORT_DIRECTORY_NAME = 'exports';
const PICKED_COPIES_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const settingsFiles: SettingsFiles = {
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },

  async pickFile() {
    deleteCacheDirectory(PICKED_COPIES_DIRECTORY_NAME);
    // Providers report a .json file as application/json, text/plain or application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKED_COPIES_DIRECTORY_NAME);
  },
};
