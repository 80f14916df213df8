/** `local` is the device and `remote` is the server. */
export type FileSide = 'local' | 'remote';

/** `other` covers devices, sockets and named pipes. */
export type FileType = 'file' | 'directory' | 'symlink' | 'other';

export interface FileAttributes {
  type: FileType;
  /** In bytes. */
  size: number;
  /** In milliseconds since the epoch. Null, like the fields below, if the server omits it. */
  modifiedAt: number | null;
  /** The permission bits, in 0..0o7777. */
  mode: number | null;
  owner: FileOwner | null;
}

export interface FileOwner {
  userId: number;
  groupId: number;
}

export interface FileEntry extends FileAttributes {
  name: string;
}
