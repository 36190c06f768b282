/** A file or directory. `path` is relative, because iOS moves both roots during an app update. */
export interface FileLocation {
  root: 'document' | 'cache';
  path: string;
}

/** Methods reject when the file system fails. Writes create missing parent directories. */
export interface Files {
  /** Returns a URI for an image view or a native module. Never store it. */
  getUri(location: FileLocation): string;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize(location: FileLocation): Promise<number | null>;
  /** Returns the names of a directory's files, or an empty list when it does not exist. */
  listFileNames(directory: FileLocation): Promise<string[]>;
  readBytes(location: FileLocation): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(location: FileLocation, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces an existing file. */
  writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  appendBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(directory: FileLocation): Promise<void>;
}
