import { formatCount } from '@/domain/count-text';
import { getHostName, type Host } from '@/domain/host';
import type { ImportPlan, PlannedHost, TrustStatus } from '@/domain/import/import-plan';
import type { SkippedEntry } from '@/domain/import/parsed-host';

export interface DetailContent {
  type: 'detail';
  title: string;
  subtitle?: string;
  /** A command or a fingerprint, which is never truncated. */
  code?: string;
  badge?: { title: string; tone: 'success' | 'muted' | 'warning' };
}

export type PreviewContent =
  | { type: 'newHost' | 'existingHost'; host: Host }
  | { type: 'key'; keyName: string; hostCount: number }
  | { type: 'appearance' }
  | DetailContent;

interface PreviewSection {
  title: string;
  note?: string;
  isSelectable?: boolean;
  rows: PreviewContent[];
}

export type PreviewItem =
  | ({ type: 'heading'; key: string } & Omit<PreviewSection, 'rows'>)
  | (PreviewContent & { key: string; index: number; rowCount: number });

const STATUS_BADGES: Record<TrustStatus, DetailContent['badge']> = {
  new: { title: 'New', tone: 'success' },
  existing: { title: 'Already here', tone: 'muted' },
  conflict: { title: 'Skipped', tone: 'warning' },
  unverifiable: { title: 'Skipped', tone: 'warning' },
};

const SKIP_REASONS: Partial<Record<TrustStatus, string>> = {
  conflict: 'Differs from the one you trust, which is kept',
  unverifiable: 'One that you trust can’t be read, so this can’t be compared',
};

/** Flattens the preview's sections for one virtualised list. Empty sections are omitted. */
export function listPreviewItems(plan: ImportPlan, skipped: SkippedEntry[]): PreviewItem[] {
  const newHosts = [...plan.newHosts.values()];
  const sections: PreviewSection[] = [
    {
      title: 'Keys',
      note: 'Match each key in the file to one on this device. A host without a key asks for its password.',
      rows: listKeyRows(newHosts),
    },
    {
      title: 'Startup commands',
      note: 'Each runs on its host when a terminal opens.',
      rows: newHosts.flatMap((host) =>
        host.startupCommand === null
          ? []
          : { type: 'detail', title: getHostName(host), code: host.startupCommand },
      ),
    },
    {
      title: 'New hosts',
      isSelectable: true,
      rows: newHosts.map((host) => ({ type: 'newHost', host })),
    },
    {
      title: 'Skipped',
      rows: skipped.map(({ name, lineNumber, reason }) => ({
        type: 'detail',
        title: name,
        subtitle: reason,
        badge: { title: `Line ${lineNumber}`, tone: 'warning' },
      })),
    },
    {
      title: 'Already here',
      note: 'These stay as they are.',
      rows: plan.existingHosts.map((host) => ({ type: 'existingHost', host })),
    },
    {
      title: 'Trusted host keys and certificates',
      note: 'New ones are trusted without asking. One that you already trust is never replaced.',
      rows: listTrustRows(plan),
    },
    {
      title: 'Snippets',
      rows: plan.snippets.map(({ record, isNew }) => ({
        type: 'detail',
        title: record.name,
        code: record.command,
        badge: STATUS_BADGES[isNew ? 'new' : 'existing'],
      })),
    },
    { title: 'Appearance', rows: plan.appearance ? [{ type: 'appearance' }] : [] },
  ];

  return sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ rows, ...heading }): PreviewItem[] => [
      { type: 'heading', key: heading.title, ...heading },
      ...rows.map((row, index) => ({
        ...row,
        key: `${heading.title}/${index}`,
        index,
        rowCount: rows.length,
      })),
    ]);
}

/** Counts the skipped entries of a host file and the skipped trust records of a backup. */
export function countSkippedItems(plan: ImportPlan, skipped: SkippedEntry[]): number {
  const trustRecords = [...plan.knownHosts, ...plan.rdpCertPins];
  return skipped.length + trustRecords.filter(({ status }) => status in SKIP_REASONS).length;
}

/** Formats the non-zero counts, such as `3 folders, 1 snippet`. */
export function formatCounts(countsByNoun: Record<string, number>): string {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

function listKeyRows(hosts: readonly PlannedHost[]): PreviewContent[] {
  const hostCounts = new Map<string, number>();
  for (const { keyName } of hosts) {
    if (keyName !== null) {
      hostCounts.set(keyName, (hostCounts.get(keyName) ?? 0) + 1);
    }
  }
  return [...hostCounts].map(([keyName, hostCount]) => ({ type: 'key', keyName, hostCount }));
}

function listTrustRows({ knownHosts, rdpCertPins }: ImportPlan): DetailContent[] {
  return [...knownHosts, ...rdpCertPins].map(({ record, status }) => {
    const isHostKey = 'hostPattern' in record;
    const kind = isHostKey ? record.keyType : 'Certificate';
    const route = record.jumpChain.length > 0 ? ` · via ${record.jumpChain.join(' → ')}` : '';
    return {
      type: 'detail',
      title: isHostKey ? record.hostPattern : record.hostPort,
      subtitle: SKIP_REASONS[status] ?? `${kind}${route}`,
      code: record.fingerprintSha256,
      badge: STATUS_BADGES[status],
    };
  });
}
