import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { IFileExchange } from '@/lib/types/IFileExchange';

function writeCacheFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): string {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

export const deviceFiles: IFileExchange = {
  sharePng: async (fileName, base64) =>
    shareAsync(writeCacheFile(fileName, base64, 'base64'), {
      mimeType: 'image/png',
      UTI: 'public.png'
    }),
  shareJson: async (fileName, text) =>
    shareAsync(writeCacheFile(fileName, text, 'utf8'), {
      mimeType: 'application/json',
      UTI: 'public.json'
    }),
  async pickFile() {
    // Mail and chat apps often drop a file's type, so every type can be picked.
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  }
};
