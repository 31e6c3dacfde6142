export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface SettingsFiles {
  /** Writes the file and offers it through the system's share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the exported files and the copies of picked ones. */
  deleteFiles(): Promise<void>;
}
