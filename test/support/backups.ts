import { exportBackup } from '@/services/backup/exportBackup';
import { applyRestore, previewRestore } from '@/services/backup/restoreBackup';

/** `content` is text or bytes. */
export function buildFile(content) {
  const bytes = Buffer.from(content);
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

export async function exportText(device) {
  await exportBackup(device);
  return device.platform.files.sharedFiles.at(-1).content;
}

export function previewText(device, text) {
  return previewRestore(device, buildFile(text));
}

export async function restoreText(device, text) {
  return applyRestore(device, await previewText(device, text));
}
