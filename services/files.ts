export interface TextFile {
  readonly name: string;
  readonly text: string;
}

export interface PickedFile {
  readonly sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `file` to a location that the user picks. Resolves to false if they cancel. */
  saveFile(file: TextFile): Promise<boolean>;
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
