import type { FileAttributes, FileEntry, FileOwner, FileSide } from '@/domain/file-entry';
import { getBaseName, getParentPath, joinPath, normalizePath } from '@/domain/file-path';
import { FileError, type FileErrorCode } from '@/services/file-system';

const MAX_SYMLINK_DEPTH = 40;

/** The account that signs in, and the app's on the device. */
const FAKE_ACCOUNT: FileOwner = { userId: 1000, groupId: 1000 };

interface NodeMetadata {
  mode: number;
  modifiedAt: number;
  owner: FileOwner;
}

/** `size` may exceed `bytes.length`: the rest is zeros, so a large sample file takes no memory. */
export type FileNode = NodeMetadata & { type: 'file'; bytes: Uint8Array; size: number };
type DirectoryNode = NodeMetadata & { type: 'directory'; children: Map<string, TreeNode> };
type TreeNode = FileNode | DirectoryNode | (NodeMetadata & { type: 'symlink'; target: string });

const ACCESS_BITS = { read: 0o4, write: 0o2 };

function createMetadata(mode: number, overrides: Partial<NodeMetadata> = {}): NodeMetadata {
  return { mode, modifiedAt: Date.now(), owner: FAKE_ACCOUNT, ...overrides };
}

function toAttributes(node: TreeNode): FileAttributes {
  const { type, mode, modifiedAt, owner } = node;
  return { type, mode, modifiedAt, owner, size: node.type === 'file' ? node.size : 4096 };
}

/**
 * An in-memory POSIX file system. `writeFile`, `createDirectories` and `createSymlink` prepare it
 * and ignore permissions; the other methods act as `FAKE_ACCOUNT` and throw `FileError`.
 */
export class FakeFileTree {
  /** What transfers may still write. */
  freeByteCount = Infinity;
  private readonly root: DirectoryNode = {
    ...createMetadata(0o755),
    type: 'directory',
    children: new Map(),
  };

  constructor(readonly side: FileSide) {}

  writeFile(
    path: string,
    content: string | Uint8Array | { size: number },
    metadata?: Partial<NodeMetadata>,
  ): void {
    const data = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const { bytes, size } =
      'size' in data ? { bytes: new Uint8Array(), ...data } : { bytes: data, size: data.length };
    this.putNode(path, { ...createMetadata(0o644, metadata), type: 'file', bytes, size });
  }

  createDirectories(path: string, metadata?: Partial<NodeMetadata>): void {
    Object.assign(this.getOrCreateDirectory(path), metadata);
  }

  createSymlink(path: string, target: string, metadata?: Partial<NodeMetadata>): void {
    this.putNode(path, { ...createMetadata(0o777, metadata), type: 'symlink', target });
  }

  readText(path: string): string {
    const { bytes, size } = this.openFile(path, 'read');
    return new TextDecoder().decode(bytes.subarray(0, size));
  }

  hasEntry(path: string): boolean {
    try {
      return Boolean(this.getNode(path));
    } catch {
      return false;
    }
  }

  resolvePath(path: string, depth = 0): string {
    if (path === '/') {
      return path;
    }
    const parent = this.resolvePath(getParentPath(path), depth);
    const resolvedPath = joinPath(parent, getBaseName(path));
    const node = this.getResolvedNode(resolvedPath);
    if (node.type !== 'symlink') {
      return resolvedPath;
    }
    this.assert(depth < MAX_SYMLINK_DEPTH, 'notFound', path);
    const target = node.target.startsWith('/') ? node.target : joinPath(parent, node.target);
    return this.resolvePath(normalizePath(target), depth + 1);
  }

  getAttributes(path: string): FileAttributes {
    return toAttributes(this.getNode(path));
  }

  listEntries(path: string): FileEntry[] {
    const { children } = this.openDirectory(path, 'read');
    return Array.from(children, ([name, node]) => ({ ...toAttributes(node), name }));
  }

  createDirectory(path: string): void {
    this.addNode(path, { ...createMetadata(0o755), type: 'directory', children: new Map() });
  }

  createFile(path: string, mode: number): FileNode {
    const umask = 0o022;
    const bytes = new Uint8Array();
    const node: FileNode = { ...createMetadata(mode & ~umask), type: 'file', bytes, size: 0 };
    this.addNode(path, node);
    return node;
  }

  openFile(path: string, access: keyof typeof ACCESS_BITS): FileNode {
    const node = this.getNode(this.resolvePath(path));
    this.assert(node.type === 'file', 'failure', path);
    this.assertAccess(node, access, path);
    return node;
  }

  moveEntry(sourcePath: string, destinationPath: string, mayReplace: boolean): void {
    const node = this.getNode(sourcePath);
    const sourceDirectory = this.openDirectory(getParentPath(sourcePath), 'write');
    if (mayReplace && this.hasEntry(destinationPath)) {
      this.removeEntry(destinationPath, false);
    }
    this.addNode(destinationPath, node);
    sourceDirectory.children.delete(getBaseName(sourcePath));
  }

  removeEntry(path: string, isDirectory: boolean): void {
    const node = this.getNode(path);
    const parent = this.openDirectory(getParentPath(path), 'write');
    const isRemovable =
      node.type === 'directory' ? isDirectory && node.children.size === 0 : !isDirectory;
    this.assert(isRemovable, 'failure', path);
    parent.children.delete(getBaseName(path));
  }

  setMetadata(path: string, changes: Partial<NodeMetadata>): void {
    const node = this.getNode(this.resolvePath(path));
    const owners = [node.owner, changes.owner ?? node.owner];
    const isOwner = owners.every(({ userId }) => userId === FAKE_ACCOUNT.userId);
    this.assert(isOwner, 'permissionDenied', path);
    Object.assign(node, changes);
  }

  private getOrCreateDirectory(path: string): DirectoryNode {
    if (!this.hasEntry(path)) {
      this.putNode(path, { ...createMetadata(0o755), type: 'directory', children: new Map() });
    }
    const node = this.getNode(this.resolvePath(path));
    this.assert(node.type === 'directory', 'notFound', path);
    return node;
  }

  private putNode(path: string, node: TreeNode): void {
    this.getOrCreateDirectory(getParentPath(path)).children.set(getBaseName(path), node);
  }

  private addNode(path: string, node: TreeNode): void {
    this.assert(!this.hasEntry(path), 'alreadyExists', path);
    const parent = this.openDirectory(getParentPath(path), 'write');
    parent.children.set(getBaseName(path), node);
    parent.modifiedAt = Date.now();
  }

  private openDirectory(path: string, access: keyof typeof ACCESS_BITS): DirectoryNode {
    const node = this.getNode(this.resolvePath(path));
    this.assert(node.type === 'directory', 'notFound', path);
    this.assertAccess(node, access, path);
    return node;
  }

  /** Follows symlinks in the parent directories only, as lstat does. */
  private getNode(path: string): TreeNode {
    return this.getResolvedNode(joinPath(this.resolvePath(getParentPath(path)), getBaseName(path)));
  }

  private getResolvedNode(path: string): TreeNode {
    let node: TreeNode = this.root;
    for (const name of path.split('/').filter(Boolean)) {
      const child: TreeNode | undefined =
        node.type === 'directory' ? node.children.get(name) : undefined;
      this.assert(child !== undefined, 'notFound', path);
      node = child;
    }
    return node;
  }

  private assertAccess(node: TreeNode, access: keyof typeof ACCESS_BITS, path: string): void {
    const bits = node.owner.userId === FAKE_ACCOUNT.userId ? node.mode >> 6 : node.mode;
    this.assert((bits & ACCESS_BITS[access]) !== 0, 'permissionDenied', path);
  }

  private assert(condition: boolean, code: FileErrorCode, path: string): asserts condition {
    if (!condition) {
      throw new FileError(code, this.side, `${code}: ${path}`);
    }
  }
}
