import type { Readable } from 'node:stream';

/** Both ends are included. */
interface ByteRange {
  start: number;
  end: number;
}

/** A path is a folder and a name, such as "incoming/1". */
export interface FileStore {
  /** Resolves once the file would survive a power cut, and so does `move`. */
  write(path: string, content: Buffer | AsyncIterable<Buffer>): Promise<void>;
  move(from: string, to: string): Promise<void>;
  read(path: string, range?: ByteRange): Readable;
  /** Null if there is no such file. */
  describe(path: string): Promise<{ sizeBytes: number; writtenAt: Date } | null>;
  /** The paths of a folder's files. */
  list(folder: string): Promise<string[]>;
  /** A file that is already gone is no error. */
  remove(path: string): Promise<void>;
}
