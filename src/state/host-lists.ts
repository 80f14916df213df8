import { atom } from 'jotai';
import { buildSearchIndex } from '@/domain/host-search';
import { listTreeRows, listVisibleRows, sortHosts } from '@/domain/host-tree';
import { foldersAtom, hostsAtom } from './collections';

const sortedHostsAtom = atom((get) => sortHosts(get(hostsAtom)));

const treeRowsAtom = atom((get) => listTreeRows(get(sortedHostsAtom), get(foldersAtom)));

export const visibleRowsAtom = atom((get) => listVisibleRows(get(treeRowsAtom)));

/** Every folder in tree order, including those inside a collapsed one. */
export const folderRowsAtom = atom((get) =>
  get(treeRowsAtom).filter((row) => row.type === 'folder'),
);

export const searchIndexAtom = atom((get) =>
  buildSearchIndex(get(sortedHostsAtom), get(foldersAtom)),
);
