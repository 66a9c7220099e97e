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

/** The same folder, with what images and models need. Their bytes never pass through JavaScript. */
export interface FileStore extends Files {
  /** Creates missing folders, and replaces a file that is already there. */
  move(from: string, to: string): Promise<void>;
  /** Moves in a file that a picker gave. */
  adopt(pickedUri: string, to: string): Promise<void>;
  /** Gives fewer bytes if the file is shorter. */
  readStart(path: string, byteCount: number): Promise<Uint8Array>;
  sizeOf(path: string): Promise<number>;
  /** An address that a view can show. It may change between launches, so never store it. */
  uriOf(path: string): Promise<string>;
}
