/** A file in a temporary place, which the system may clear at any time. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Cancelling gives no files. A picker that fails rejects. */
export interface Pickers {
  pickPhotos(limit: number): Promise<PickedFile[] | 'refused'>;
  /** Neither platform can filter for GLB, so this offers every file. */
  pickFile(): Promise<PickedFile[]>;
}
