import type { Protocol } from '../host';

export const MAX_IMPORT_HOST_COUNT = 10_000;

export interface ParsedHost {
  /** Unique within one file. */
  key: string;
  label: string;
  address: string;
  port: number;
  protocol: Protocol;
  username: string;
  rdpDomain: string | null;
  /** Folder names, outermost first. */
  folderPath: string[];
  /** The `key` of the last host on the route to this host. */
  jumpHostKey: string | null;
  identityFile: string | null;
  /** An `Include` or an unrecognised line can change this host or one of its jump hosts. */
  isUncertain: boolean;
}

/** A host or a directive that is not imported. `name` and `reason` are shown to the user. */
export interface SkippedEntry {
  lineNumber: number;
  name: string;
  reason: string;
}

export interface ParsedEntries {
  /** A jump host precedes every host that refers to it. */
  hosts: ParsedHost[];
  skipped: SkippedEntry[];
}
