import type { Folder } from '../folder';
import { FOLDER_COLORS } from '../folder-form';
import type { BackupContents, BackupHost } from './backup';
import type { ParsedHost } from './parsed-host';

/** The `keyName` of the SSH hosts for which a host file names no key. */
export const UNNAMED_KEY_NAME = '';

/**
 * Converts a host file to a backup of only hosts and folders, so that both share one plan, one
 * preview and one transaction. An exact repeat of an earlier host is merged into it.
 */
export function createBackupContents(
  parsedHosts: readonly ParsedHost[],
  createId: () => string,
  createdAt: string,
): { contents: BackupContents; uncertainHostIds: Set<string> } {
  const foldersByPath = new Map<string, Folder>();
  const hostsByFields = new Map<string, BackupHost>();
  const hostIdsByKey = new Map<string | null, string>();
  const uncertainHostIds = new Set<string>();

  function resolveFolderId(folderPath: readonly string[]): string | null {
    let parentId: string | null = null;
    for (const name of folderPath) {
      const path = `${parentId}/${name.toLowerCase()}`;
      const folder: Folder = foldersByPath.get(path) ?? {
        id: createId(),
        name,
        parentId,
        color: FOLDER_COLORS.Blue,
        iconRef: null,
        collapsed: false,
        sortIndex: foldersByPath.size,
      };
      foldersByPath.set(path, folder);
      parentId = folder.id;
    }
    return parentId;
  }

  for (const parsedHost of parsedHosts) {
    const { key, folderPath, jumpHostKey, identityFile, isUncertain, ...parsedFields } = parsedHost;
    const fields = {
      ...parsedFields,
      folderId: resolveFolderId(folderPath),
      jumpHostId: hostIdsByKey.get(jumpHostKey) ?? null,
      keyName: parsedFields.protocol === 'ssh' ? (identityFile ?? UNNAMED_KEY_NAME) : null,
    };
    const serializedFields = JSON.stringify(fields);
    const host: BackupHost = hostsByFields.get(serializedFields) ?? {
      ...fields,
      id: createId(),
      authMethod: 'password',
      iconRef: null,
      terminalThemeId: null,
      startupCommand: null,
      rdpNativeResolution: true,
      pinned: false,
      lastUsedAt: null,
      createdAt,
    };
    hostsByFields.set(serializedFields, host);
    hostIdsByKey.set(key, host.id);
    if (isUncertain) {
      uncertainHostIds.add(host.id);
    }
  }

  const contents = {
    folders: [...foldersByPath.values()],
    hosts: [...hostsByFields.values()],
    images: [],
    knownHosts: [],
    rdpCertPins: [],
    snippets: [],
    appearance: null,
  };
  return { contents, uncertainHostIds };
}
