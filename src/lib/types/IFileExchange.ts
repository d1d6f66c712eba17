export interface IPickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system share sheet and file picker. */
export interface IFileExchange {
  sharePng(fileName: string, base64: string): Promise<void>;
  /** The file is the concatenation of `textParts`. Each part is small enough to write within a frame. */
  shareJson(fileName: string, textParts: string[]): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<IPickedFile | null>;
}
