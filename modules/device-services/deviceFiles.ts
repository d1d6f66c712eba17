import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { IFileExchange } from '@/lib/types/IFileExchange';
import { mapInSlices } from '@/utils/async';

// `write` blocks the JavaScript thread.
async function writeCacheFile(
  fileName: string,
  parts: string[],
  encoding: 'utf8' | 'base64'
): Promise<string> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await mapInSlices(parts, (part, index) => file.write(part, { encoding, append: index > 0 }));
  return file.uri;
}

export const deviceFiles: IFileExchange = {
  sharePng: async (fileName, base64) =>
    shareAsync(await writeCacheFile(fileName, [base64], 'base64'), {
      mimeType: 'image/png',
      UTI: 'public.png'
    }),
  shareJson: async (fileName, textParts) =>
    shareAsync(await writeCacheFile(fileName, textParts, 'utf8'), {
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
