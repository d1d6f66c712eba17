export interface IPickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system share sheet and file picker. */
export interface IFileExchange {
  sharePng(fileName: string, base64: string): Promise<void>;
  shareJson(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<IPickedFile | null>;
}
