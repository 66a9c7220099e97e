/** The app's durable folder. Paths are relative to it, because iOS moves it on each update. */
export interface Files {
  readText(path: string): Promise<string>;
  /** Creates missing folders. A reader never sees half of the text. */
  writeText(path: string, text: string): Promise<void>;
  /** The files directly inside a folder, or none if it does not exist. */
  list(folder: string): Promise<StoredFile[]>;
  /** Removes a file or a whole folder. Succeeds if it is already gone. */
  remove(path: string): Promise<void>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
}
