import { z } from 'zod';
import { customImageSchema } from '../custom-image';
import { folderSchema } from '../folder';
import { hostSchema } from '../host';
import { isValidAddress } from '../host-address';
import { MAX_TEXT_LENGTH, singleLineSchema } from '../host-form';
import { MAX_NAME_LENGTH, timestampSchema } from '../record-fields';
import { settingsSchema } from '../settings';
import { snippetSchema } from '../snippet';
import { startupCommandSchema } from '../startup-command';
import { knownHostSchema, rdpCertPinSchema } from '../trust-records';
import { normalizeText } from './normalize-text';
import { MAX_IMPORT_HOST_COUNT } from './parsed-host';

export const MAX_IMPORT_BYTE_COUNT = 10 * 1024 * 1024;

const BACKUP_FORMAT = 'fairlead-backup';
/** Every released version must stay readable. `backup-v1.fixture.json` pins version 1. */
const BACKUP_VERSION = 1;
/** Far above any real folder depth or jump chain. Resolving a chain takes quadratic time. */
const MAX_CHAIN_LENGTH = 100;

/** A name is only displayed, so one that its editor would refuse is cut to one line that fits. */
function createNameSchema(maxLength: number): z.ZodString {
  return z.string().overwrite((name) =>
    name
      .replace(/[^\x20-\x7e\xa0-\uffff]+/g, ' ')
      .trim()
      .slice(0, maxLength),
  );
}

/** An allow list, so that a field added to `hostSchema` does not reach a backup unnoticed. */
const backupHostSchema = hostSchema
  .pick({
    id: true,
    port: true,
    protocol: true,
    authMethod: true,
    jumpHostId: true,
    folderId: true,
    iconRef: true,
    terminalThemeId: true,
    rdpNativeResolution: true,
    pinned: true,
    lastUsedAt: true,
    createdAt: true,
  })
  .extend({
    label: createNameSchema(MAX_TEXT_LENGTH),
    username: singleLineSchema,
    rdpDomain: singleLineSchema.nullable(),
    address: z.string().refine(isValidAddress),
    startupCommand: startupCommandSchema.nullable(),
    /** The user matches each distinct name to a stored key during the import. */
    keyName: z.string().nullable(),
  });

const backupFolderSchema = folderSchema.extend({
  name: createNameSchema(MAX_NAME_LENGTH).min(1),
});

const appearanceSchema = settingsSchema.pick({
  uiThemeId: true,
  terminalThemeId: true,
  homeReduced: true,
  terminalFontSize: true,
});

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

const contentsSchema = z.object({
  folders: z.array(backupFolderSchema).refine(hasUniqueIds),
  hosts: z.array(backupHostSchema).refine(hasUniqueIds),
  images: z.array(customImageSchema).refine(hasUniqueIds),
  // A trust record gets a new id on import, so that it cannot overwrite a stored one.
  knownHosts: z.array(knownHostSchema.omit({ id: true })),
  rdpCertPins: z.array(rdpCertPinSchema.omit({ id: true })),
  snippets: z.array(snippetSchema).refine(hasUniqueIds),
  appearance: appearanceSchema.nullable(),
});

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().min(1),
  hosts: z.unknown().optional(),
});

const backupSchema = contentsSchema.extend({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
});

export type BackupContents = z.infer<typeof contentsSchema>;
export type BackupHost = z.infer<typeof backupHostSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;

export type BackupResult =
  { status: 'parsed'; contents: BackupContents } | { status: 'problem'; message: string };

/** Drops every field that the format does not list. Throws if `contents` violates the format. */
export function encodeBackup(contents: BackupContents, exportedAt: string): string {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt };
  return JSON.stringify({ ...header, ...contentsSchema.parse(contents) });
}

/** No host file format starts with a brace. A rich text file starts with `{\rtf`. */
export function isBackupText(text: string): boolean {
  return /^\s*\{(?!\\rtf)/.test(normalizeText(text));
}

export function decodeBackup(text: string): BackupResult {
  let json: unknown;
  try {
    json = JSON.parse(normalizeText(text).trim());
  } catch {
    return createProblem('This backup is incomplete or damaged. Try another copy of it.');
  }
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    return createProblem('This JSON file isn’t a Fairlead backup.');
  }
  if (header.version > BACKUP_VERSION) {
    return createProblem(
      'A newer version of Fairlead made this backup. Update the app, then import it again.',
    );
  }
  if (Array.isArray(header.hosts) && header.hosts.length > MAX_IMPORT_HOST_COUNT) {
    return createProblem('This backup has more than 10,000 hosts.');
  }
  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    const fieldPath = backup.error.issues[0]?.path.join('.');
    return createProblem(`This backup is damaged at “${fieldPath}”. Try another copy of it.`);
  }
  const { folders, hosts } = backup.data;
  if (hasOverlongChain(new Map(folders.map(({ id, parentId }) => [id, parentId])))) {
    return createProblem('This backup is damaged: its folders are nested too deeply.');
  }
  if (hasOverlongChain(new Map(hosts.map(({ id, jumpHostId }) => [id, jumpHostId])))) {
    return createProblem('This backup is damaged: a route has far too many jump hosts.');
  }
  return { status: 'parsed', contents: backup.data };
}

/** A chain ends at a missing or repeated id, both of which the app displays and lets users fix. */
function hasOverlongChain(parentIds: ReadonlyMap<string, string | null>): boolean {
  return [...parentIds.keys()].some((startId) => {
    const visitedIds = new Set<string>();
    let id: string | null = startId;
    while (id !== null && !visitedIds.has(id)) {
      visitedIds.add(id);
      id = parentIds.get(id) ?? null;
    }
    return visitedIds.size > MAX_CHAIN_LENGTH;
  });
}

function createProblem(message: string): BackupResult {
  return { status: 'problem', message };
}
