export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number | null;
}

export interface FileAccess {
  /** Resolves with no files if the picker is cancelled. */
  pickFiles(options: { mimeTypes: string[]; allowMultiple: boolean }): Promise<PickedFile[]>;
  /** Reads from `startByte` to the end, so that a large file is never in memory as a whole. */
  readChunks(file: PickedFile, startByte?: number): AsyncIterable<Uint8Array>;
  /** Copies `file` into app storage as `fileName`. A failed copy rejects and leaves no partial file. */
  storeFile(file: PickedFile, fileName: string): Promise<void>;
  /** Returns null if the file is missing. */
  getStoredFileUri(fileName: string): string | null;
  listStoredFileNames(): Promise<string[]>;
  /** Does nothing if the file is missing. */
  deleteStoredFile(fileName: string): Promise<void>;
  getAvailableByteCount(): number;
  /** Writes `chunks` to an exported file and opens the share sheet. If `chunks` throws, no file remains. */
  shareText(options: { fileName: string; mimeType: string; chunks: AsyncIterable<string> }): Promise<void>;
  /** Prints `html` to an exported PDF and opens the share sheet. */
  sharePdf(options: { fileName: string; html: string }): Promise<void>;
  /** Deletes every stored and exported file, and the picker's copies. */
  deleteAllFiles(): Promise<void>;
}
