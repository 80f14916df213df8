import Papa from 'papaparse';
import { assertHostCount, HostFileError } from './host-file-error';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header row is searched for in this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 50;
/** An empty cell, or a placeholder for one. */
const BLANK_CELL_PATTERN = /^(?:-|–|—|n\/a|none|null)?$/i;

/** Normalised header names. Of several columns of one kind, the earlier name takes precedence. */
// prettier-ignore
const HEADER_NAMES = {
  address: [
    'ipaddress', 'ip', 'ipaddr', 'ipv4', 'ipv4address', 'hostip', 'serverip', 'hostnameip',
    'hostnameorip', 'hostnameipaddress', 'iphostname', 'hostaddress', 'serveraddress',
    'fulladdress', 'address', 'fqdn', 'dnsname', 'hostname', 'host', 'server', 'servername',
    'computer', 'computername', 'uri', 'url',
  ],
  label: [
    'label', 'name', 'displayname', 'connectionname', 'sessionname', 'session', 'alias',
    'nickname', 'title',
  ],
  port: ['port', 'portnumber', 'portno'],
  sshPort: ['sshport'],
  rdpPort: ['rdpport'],
  protocol: ['protocol', 'connectiontype'],
  type: ['type'],
  username: ['username', 'user', 'sshuser', 'sshusername', 'login', 'loginname', 'credentialusername'],
  rdpDomain: ['rdpdomain', 'windowsdomain', 'domain', 'credentialdomain'],
  folder: ['folderpath', 'folder', 'folders', 'grouppath', 'group', 'groups', 'path', 'category'],
  jumpHost: [
    'jumphost', 'jumphosts', 'jumphostname', 'jumphostip', 'jump', 'jumpserver', 'jumpbox',
    'proxyjump', 'bastion', 'bastionhost', 'bastionip', 'sshgateway', 'via',
  ],
  identityFile: ['identityfile', 'keyfile', 'keypath', 'privatekeyfile'],
  password: ['password', 'credentialpassword'],
};

export type ColumnKind = keyof typeof HEADER_NAMES;

export interface CsvRow {
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  header: CsvRow;
  /** The non-empty rows below the header. */
  rows: CsvRow[];
  /** The header cells of the unrecognised columns that hold a value. */
  unknownColumnNames: string[];
  /** Returns the non-blank cells of `row` in columns of `kind`, in order of precedence. */
  getCells: (row: CsvRow, kind: ColumnKind) => string[];
}

/** Returns the delimiter that yields the best header row, or null when none yields one. */
export function findCsvDelimiter(text: string): string | null {
  const declaredDelimiter = /^"?sep=(.)/i.exec(text)?.[1];
  let best: { delimiter: string | null; score: number } = { delimiter: null, score: 0 };
  for (const delimiter of declaredDelimiter ? [declaredDelimiter] : DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const score = Math.max(0, ...data.map(scoreHeader));
    if (score > best.score) {
      best = { delimiter, score };
    }
  }
  return best.delimiter;
}

/** `text` has LF line endings, and `delimiter` comes from `findCsvDelimiter`. */
export function parseCsvTable(text: string, delimiter: string): CsvTable {
  const allRows = parseRows(text, delimiter);
  const header = allRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .reduce((best, row) => (scoreHeader(row.cells) > scoreHeader(best.cells) ? row : best));
  // Concatenated exports repeat the header.
  const rows = allRows.filter(
    (row) => row.lineNumber > header.lineNumber && row.cells.join() !== header.cells.join(),
  );
  assertHostCount(rows.length);

  const headerNames = header.cells.map(normalizeHeader);
  const columnIndexes = new Map(
    Object.entries(HEADER_NAMES).map(([kind, names]) => [
      kind,
      names.map((name) => headerNames.indexOf(name)).filter((index) => index !== -1),
    ]),
  );
  const knownIndexes = new Set([...columnIndexes.values()].flat());
  const hasValue = (index: number): boolean =>
    rows.some((row) => !BLANK_CELL_PATTERN.test(row.cells[index] ?? ''));
  return {
    header,
    rows,
    unknownColumnNames: header.cells.filter(
      (name, index) => name !== '' && !knownIndexes.has(index) && hasValue(index),
    ),
    getCells: (row, kind) =>
      (columnIndexes.get(kind) ?? [])
        .map((index) => row.cells[index] ?? '')
        .filter((cell) => !BLANK_CELL_PATTERN.test(cell)),
  };
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  data.forEach((rawCells, rowIndex) => {
    // After a quote error, the boundaries of all later rows are unreliable.
    if (rowIndex === errors[0]?.row) {
      throw new HostFileError(
        `Line ${lineNumber} has a quotation mark that isn’t closed properly.`,
      );
    }
    const cells = rawCells.map(normalizeCell);
    if (cells.some((cell) => cell !== '')) {
      rows.push({ lineNumber, cells });
    }
    // A quoted cell can span lines.
    lineNumber += rawCells.join('').split('\n').length;
  });
  return rows;
}

/** Papa Parse keeps the quotes of a cell that has a space before its opening quote. */
function normalizeCell(cell: string): string {
  return cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
}

/** `Host Name`, `host_name` and `Hostname (required)` all become `hostname`. */
function normalizeHeader(cell: string): string {
  return cell.toLowerCase().replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

/** Counts the recognised column kinds. A row without an address column scores 0. */
function scoreHeader(cells: string[]): number {
  const cellNames = new Set(cells.map(normalizeHeader));
  const hasColumn = (names: string[]): boolean => names.some((name) => cellNames.has(name));
  return hasColumn(HEADER_NAMES.address) ? Object.values(HEADER_NAMES).filter(hasColumn).length : 0;
}
