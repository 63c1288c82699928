export interface TextFile {
  readonly name: string;
  readonly text: string;
}

export interface PickedFile {
  /** 0 if the provider of the file does not report a size. */
  readonly sizeBytes: number;
  /** Decodes UTF-8. On invalid bytes, iOS rejects and the other platforms substitute U+FFFD. */
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `file` where the user chooses, never over another. Resolves to false on cancel. */
  saveFile(file: TextFile): Promise<boolean>;
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
