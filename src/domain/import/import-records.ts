import { getImageIconRef, type CustomImage } from '../custom-image';
import type { Folder } from '../folder';
import { listFolderPath } from '../folder-hierarchy';
import type { Snippet } from '../snippet';
import type { KnownHost, RdpCertPin } from '../trust-records';
import { includeJumpHosts } from './host-selection';
import type { ImportPlan, PlannedHost, PlannedTrustRecord } from './import-plan';

export interface ImportRecords {
  hosts: PlannedHost[];
  folders: Folder[];
  images: CustomImage[];
  knownHosts: Omit<KnownHost, 'id'>[];
  rdpCertPins: Omit<RdpCertPin, 'id'>[];
  snippets: Snippet[];
}

/** Lists what `plan` stores for `hostIds`: their jump chains, folders and images come with them. */
export function listImportRecords(plan: ImportPlan, hostIds: Iterable<string>): ImportRecords {
  const selectedIds = includeJumpHosts(hostIds, plan.newHosts);
  const hosts = [...plan.newHosts.values()].filter(({ id }) => selectedIds.has(id));
  const folderIds = new Set([
    ...hosts.map(({ folderId }) => folderId),
    ...plan.emptyFolders.map(({ id }) => id),
  ]);
  const folders = [...new Set([...folderIds].flatMap((id) => listFolderPath(id, plan.newFolders)))];
  const iconRefs = new Set([...hosts, ...folders].map(({ iconRef }) => iconRef));
  return {
    hosts,
    folders,
    images: plan.newImages.filter(({ id }) => iconRefs.has(getImageIconRef(id))),
    knownHosts: listNewTrustRecords(plan.knownHosts),
    rdpCertPins: listNewTrustRecords(plan.rdpCertPins),
    snippets: plan.snippets.filter(({ isNew }) => isNew).map(({ record }) => record),
  };
}

function listNewTrustRecords<Item>(entries: PlannedTrustRecord<Item>[]): Omit<Item, 'id'>[] {
  return entries.filter(({ status }) => status === 'new').map(({ record }) => record);
}
