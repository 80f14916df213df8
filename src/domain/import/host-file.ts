import { findCsvDelimiter } from './csv-table';
import { parseCsvHosts } from './csv-hosts';
import { HostFileError } from './host-file-error';
import { normalizeText } from './normalize-text';
import type { ParsedEntries } from './parsed-host';
import { isRdpFile, parseRdpFile } from './rdp-file';
import { parseSshConfigHosts } from './ssh-config-hosts';
import { isSshConfig } from './ssh-config-sections';

export type HostFileFormat = 'sshConfig' | 'rdp' | 'csv';

type ParsedHostFile = { format: HostFileFormat } & ParsedEntries;

export type HostFileResult =
  ({ status: 'parsed' } & ParsedHostFile) | { status: 'problem'; message: string };

/** Reads an OpenSSH config, an .rdp file or a CSV. The format is detected from `text`. */
export function readHostFile(text: string): HostFileResult {
  try {
    const file = parseByFormat(normalizeText(text));
    if (file.hosts.length === 0 && file.skipped.length === 0) {
      return { status: 'problem', message: 'This file has no hosts in it.' };
    }
    file.skipped.sort((a, b) => a.lineNumber - b.lineNumber);
    return { status: 'parsed', ...file };
  } catch (error) {
    if (error instanceof HostFileError) {
      return { status: 'problem', message: error.message };
    }
    throw error;
  }
}

function parseByFormat(text: string): ParsedHostFile {
  if (text.trim() === '') {
    throw new HostFileError('This file is empty.');
  }
  if (text.includes('\0')) {
    throw new HostFileError(
      'This isn’t a text file. If it’s a spreadsheet, save it as CSV UTF-8 first.',
    );
  }
  if (text.startsWith('{\\rtf')) {
    throw new HostFileError('This is a rich text (RTF) file. Save it as plain text first.');
  }
  if (isRdpFile(text)) {
    return { format: 'rdp', ...parseRdpFile(text) };
  }
  if (isSshConfig(text)) {
    return { format: 'sshConfig', ...parseSshConfigHosts(text) };
  }
  const delimiter = findCsvDelimiter(text);
  if (delimiter !== null) {
    return { format: 'csv', ...parseCsvHosts(text, delimiter) };
  }
  const lineNumber = text.slice(0, text.search(/\S/)).split('\n').length;
  throw new HostFileError(
    `Line ${lineNumber} doesn’t start an OpenSSH config, an .rdp file or a CSV of hosts. A CSV needs a header row with an Address column.`,
  );
}
