import { formatCount } from '@/domain/count-text';
import type { FileEntry, FileSide, FileType } from '@/domain/file-entry';
import { formatByteCount, formatModifiedAt, joinDetails } from '@/domain/file-text';

const TYPE_TITLES: Record<Exclude<FileType, 'file'>, string> = {
  directory: 'Folder',
  symlink: 'Link',
  other: 'Special file',
};

/** The size of a regular file, or the type of anything else. */
export function describeContent({ type, size }: Pick<FileEntry, 'type' | 'size'>): string {
  return type === 'file' ? formatByteCount(size) : TYPE_TITLES[type];
}

export function describeEntry(entry: FileEntry): string {
  return joinDetails(
    describeContent(entry),
    entry.modifiedAt !== null && formatModifiedAt(entry.modifiedAt),
  );
}

/** The name of a single entry, or the count of several. */
export function getEntriesTitle(entries: readonly FileEntry[]): string {
  return entries.length === 1 && entries[0] ? entries[0].name : formatCount(entries.length, 'item');
}

interface PaneLocation {
  side: FileSide;
  title: string;
}

/** A pane's title as it reads within a sentence. */
export function getLocationText({ side, title }: PaneLocation): string {
  return side === 'local' ? title.replace(/^This/, 'this') : title;
}

export function describeDeletion(entries: readonly FileEntry[], location: PaneLocation): string {
  const hasType = (type: FileType): boolean => entries.some((entry) => entry.type === type);
  return [
    `${entries.length === 1 ? 'It' : 'They'} will be deleted from ${getLocationText(location)} for good.`,
    hasType('directory') && 'Everything inside a folder goes with it.',
    hasType('symlink') && 'The target of a link is kept.',
  ]
    .filter(Boolean)
    .join(' ');
}
