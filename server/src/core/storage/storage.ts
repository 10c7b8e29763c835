/** Both ends are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export class StorageFullError extends Error {}
export class FileMissingError extends Error {}

/** Holds files that never change. It cannot list them, so an unknown file is never touched. */
export interface MediaStorage {
  /** Resolves once the file is durable. Throws StorageFullError, and may then leave a partial file. */
  writeFile(name: string, content: Uint8Array): Promise<void>;
  /** Throws FileMissingError. */
  readFile(name: string, range: ByteRange): AsyncIterable<Uint8Array>;
  hasFile(name: string): Promise<boolean>;
  /** Also resolves when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}
