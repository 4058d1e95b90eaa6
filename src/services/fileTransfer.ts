export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** The system file picker and share sheet. */
export interface FileTransfer {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  saveFile(fileName: string, text: string): Promise<void>;
  /** Deletes the app's unencrypted copies of saved and picked files. Throws if one remains. */
  deleteCachedCopies(): void;
}
