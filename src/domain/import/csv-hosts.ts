import { DEFAULT_PORTS, type Protocol } from '../host';
import { splitAddress, type AddressParts } from '../host-address';
import { nameSchema } from '../record-fields';
import { linkJumpHosts, type HostRow } from './csv-jump-hosts';
import { parseCsvTable, type ColumnKind, type CsvRow, type CsvTable } from './csv-table';
import {
  assertDecoded,
  parseHostFields,
  quoteText,
  truncateText,
  type SourceValue,
} from './host-fields';
import { catchEntryError, HostEntryError } from './host-file-error';
import type { ParsedEntries, SkippedEntry } from './parsed-host';

const MAX_FOLDER_DEPTH = 20;

const PROTOCOLS_BY_NAME = new Map<string, Protocol>([
  ['ssh', 'ssh'],
  ['ssh2', 'ssh'],
  ['sftp', 'ssh'],
  ['scp', 'ssh'],
  ['rdp', 'rdp'],
  ['remote desktop', 'rdp'],
]);

export function parseCsvHosts(text: string, delimiter: string): ParsedEntries {
  const table = parseCsvTable(text, delimiter);
  const skipped: SkippedEntry[] = [];
  const hostRows: HostRow[] = [];

  // In an inventory, a Type column can hold values such as "VM" instead of protocols.
  const isTypeProtocol = table.rows.some((row) =>
    PROTOCOLS_BY_NAME.has(table.getCells(row, 'type')[0]?.toLowerCase() ?? ''),
  );
  for (const row of table.rows) {
    const result = catchEntryError(() => parseHostRow(table, row, isTypeProtocol));
    if (result instanceof HostEntryError) {
      const name = table.getCells(row, 'label')[0] ?? getAddressParts(table, row).address;
      const { lineNumber, message } = result;
      skipped.push({ lineNumber, name: truncateText(name) || 'Row', reason: message });
    } else {
      hostRows.push(result);
    }
  }

  const linked = linkJumpHosts(hostRows);
  return {
    hosts: linked.hosts,
    skipped: [...listSkippedColumns(table), ...skipped, ...linked.skipped],
  };
}

function listSkippedColumns({
  header,
  rows,
  getCells,
  unknownColumnNames,
}: CsvTable): SkippedEntry[] {
  const { lineNumber } = header;
  const skipped: SkippedEntry[] = [];
  if (rows.some((row) => getCells(row, 'password').length > 0)) {
    const reason = 'Passwords aren’t imported. You’ll be asked for each when you first connect.';
    skipped.push({ lineNumber, name: 'Password column', reason });
  }
  if (unknownColumnNames.length > 0) {
    skipped.push({
      lineNumber,
      name: truncateText(unknownColumnNames.join(', ')),
      reason:
        'Columns with these names aren’t imported. If one holds the port, username or jump host, rename it to Port, Username or Jump host.',
    });
  }
  return skipped;
}

function getAddressParts(table: CsvTable, row: CsvRow): AddressParts {
  return splitAddress(table.getCells(row, 'address')[0] ?? '');
}

function parseHostRow(table: CsvTable, row: CsvRow, isTypeProtocol: boolean): HostRow {
  const { lineNumber } = row;
  if (row.cells.slice(table.header.cells.length).some((cell) => cell !== '')) {
    throw new HostEntryError(
      'This row has more cells than the header. Put quotation marks around a value that contains the separator.',
      lineNumber,
    );
  }
  const getCell = (kind: ColumnKind): string | undefined => table.getCells(row, kind)[0];
  const toSourceValue = (text = ''): SourceValue => ({ text, lineNumber });

  const parts = getAddressParts(table, row);
  const protocolName = getCell('protocol') ?? (isTypeProtocol ? getCell('type') : undefined);
  const hasRdpPort =
    (normalizePort(getCell('port')) ?? parts.port) === String(DEFAULT_PORTS.rdp) ||
    (getCell('rdpPort') !== undefined && getCell('sshPort') === undefined);
  const impliedProtocol = parts.protocol ?? (hasRdpPort ? 'rdp' : 'ssh');
  const protocol = PROTOCOLS_BY_NAME.get(protocolName?.toLowerCase() ?? impliedProtocol);
  if (!protocol) {
    throw new HostEntryError(
      `The protocol ${quoteText(protocolName ?? '')} isn’t supported. Use SSH, SFTP or RDP.`,
      lineNumber,
    );
  }
  const port = normalizePort(getCell('port') ?? getCell(`${protocol}Port`)) ?? parts.port;
  if (parts.port && parts.port !== port) {
    throw new HostEntryError(
      `The address has port ${parts.port}, but the Port column says ${quoteText(port ?? '')}.`,
      lineNumber,
    );
  }

  const fields = parseHostFields(protocol, {
    address: toSourceValue(parts.address),
    port: toSourceValue(port),
    username: toSourceValue(getCell('username') ?? parts.username),
    rdpDomain: toSourceValue(getCell('rdpDomain')),
    // With both an IP address and a hostname column, the hostname is the label.
    label: toSourceValue(getCell('label') ?? table.getCells(row, 'address')[1]),
  });
  const host = {
    ...fields,
    key: `line-${lineNumber}`,
    folderPath: parseFolderPath(toSourceValue(getCell('folder'))),
    jumpHostKey: null,
    identityFile: (protocol === 'ssh' && getCell('identityFile')) || null,
    isUncertain: false,
  };
  return { lineNumber, host, jumpHostName: getCell('jumpHost') };
}

/** Removes spreadsheet number formatting: `22.0` and `2,222`. `22.000` is ambiguous and is kept. */
function normalizePort(cell: string | undefined): string | undefined {
  return cell?.replace(/[.,]00?$/, '').replace(/^(\d{1,2})[,.' ](?!000)(\d{3})$/, '$1$2');
}

function parseFolderPath(path: SourceValue): string[] {
  assertDecoded(path);
  const names = path.text.split(/[/\\>]/).flatMap((name) => name.trim() || []);
  if (names.length > MAX_FOLDER_DEPTH) {
    const reason = `The folder path has more than ${MAX_FOLDER_DEPTH} levels.`;
    throw new HostEntryError(reason, path.lineNumber);
  }
  for (const name of names) {
    const issue = nameSchema.safeParse(name).error?.issues[0];
    if (issue) {
      const reason = `The folder name ${quoteText(name)} isn’t valid. ${issue.message}`;
      throw new HostEntryError(reason, path.lineNumber);
    }
  }
  return names;
}
