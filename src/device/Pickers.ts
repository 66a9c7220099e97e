/** A file in a temporary place, which the system may clear at any time. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Cancelling gives no files. A picker that fails rejects. */
export interface Pickers {
  /** Ask for the camera permission first: iOS shows a black viewfinder without it. */
  takePhoto(): Promise<PickedFile[] | 'refused' | 'noCamera'>;
  pickPhotos(limit: number): Promise<PickedFile[] | 'refused'>;
  /** One PDF or image. */
  pickDocument(): Promise<PickedFile[]>;
  /** Neither platform can filter for GLB, so this offers every file. */
  pickFile(): Promise<PickedFile[]>;
}
