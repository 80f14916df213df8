// Paths are absolute POSIX paths on both sides. SFTP servers on Windows use them too: /C:/Users.

export function joinPath(directory: string, name: string): string {
  return directory.endsWith('/') ? directory + name : `${directory}/${name}`;
}

/** The parent of the root is the root. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 1));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Resolves `.`, `..` and repeated slashes without consulting a file system. */
export function normalizePath(path: string): string {
  const names: string[] = [];
  for (const name of path.split('/')) {
    if (name === '..') {
      names.pop();
    } else if (name !== '' && name !== '.') {
      names.push(name);
    }
  }
  return `/${names.join('/')}`;
}

export interface PathBases {
  /** What `/` stands for. The result never leaves it. */
  rootDirectory: string;
  /** What `~` stands for. */
  homeDirectory: string;
  currentDirectory: string;
}

/** Converts a typed path, which may be absolute, relative or start with `~`. */
export function resolveTypedPath(input: string, bases: PathBases): string {
  const { rootDirectory, homeDirectory, currentDirectory } = bases;
  const isInHome = input === '~' || input.startsWith('~/');
  const base = isInHome ? homeDirectory : input.startsWith('/') ? rootDirectory : currentDirectory;
  const pathFromRoot = normalizePath(
    `${base.slice(rootDirectory.length)}/${isInHome ? input.slice(1) : input}`,
  );
  return normalizePath(rootDirectory + pathFromRoot);
}
