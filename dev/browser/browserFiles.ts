import type { IFileExchange } from '@/lib/types/IFileExchange';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Sharing downloads the file. */
export const browserFiles: IFileExchange = {
  sharePng: async (fileName, base64) => downloadFile(fileName, `data:image/png;base64,${base64}`),
  shareJson: async (fileName, textParts) =>
    downloadFile(fileName, URL.createObjectURL(new Blob(textParts, { type: 'application/json' }))),
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                byteCount: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer())
              }
            : null
        );
      };
      input.click();
    })
};
