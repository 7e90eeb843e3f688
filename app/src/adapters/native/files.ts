import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files.ts';

export const files: Files = {
  async saveFile({ name, mimeType, bytes }) {
    // The name can hold a site's name, which must not act as a path.
    const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|#%\s]+/g, '-'));
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
