import {
  folderCollection,
  hostCollection,
  keyCollection,
  knownHostCollection,
  rdpCertPinCollection,
} from './collections';
import { customImageCollection } from './custom-images';
import { lockRecord } from './lock/lock-record';
import { settingsRecord } from './settings';
import { snippetCollection } from './snippets';
import type { Collection } from './storage/collection';

export const ALL_COLLECTIONS: readonly Collection[] = [
  hostCollection,
  folderCollection,
  keyCollection,
  knownHostCollection,
  rdpCertPinCollection,
  customImageCollection,
  snippetCollection,
  settingsRecord.collection,
  lockRecord.collection,
];
