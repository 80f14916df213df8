import { formatRoutes, getProblemMessage, parseHostFile } from '../../../test/support/host-files';
import { decodeText } from '../decode-text';
import { readHostFile } from './host-file';
import { MAX_IMPORT_HOST_COUNT } from './parsed-host';

const SAMPLES = {
  sshConfig:
    'Host bastion\n  HostName 203.0.113.7\n  Port 2222\nHost web\n  User ana\n  ProxyJump bastion\n',
  csv: 'Name,Address,Port,User,Jump host\nbastion,203.0.113.7,2222,,\nweb,web,22,ana,bastion\n',
  rdp: 'screen mode id:i:2\nfull address:s:10.0.4.11:3390\nusername:s:ana\n',
};
const FORMATS = ['sshConfig', 'csv', 'rdp'] as const;

describe.each(FORMATS)('readHostFile with the format %s', (format) => {
  const sample = SAMPLES[format];

  it('detects the format', () => {
    expect(readHostFile(sample)).toMatchObject({ status: 'parsed', format, skipped: [] });
  });

  it('does not report a Markdown code fence', () => {
    expect(parseHostFile(['```text', sample, '```'].join('\n')).skipped).toEqual([]);
  });

  it.each<[string, string]>([
    ['CRLF line endings', sample.replace(/\n/g, '\r\n')],
    ['CR line endings', sample.replace(/\n/g, '\r')],
    ['a BOM', `\ufeff${sample}`],
    ['UTF-16', decodeText(Buffer.from(`\ufeff${sample}`, 'utf16le'))],
    ['empty lines', `\n${sample.replace(/\n/g, '\n \n\n')}`],
    ['trailing whitespace', sample.replace(/\n/g, ' \t\n')],
    ['no final newline', sample.trimEnd()],
    ['non-breaking spaces', sample.replace(/ /g, '\u00a0')],
    ['a title row', `Client servers, January\n\n${sample}`],
  ])('returns the same hosts with %s', (_name, variant) => {
    expect(formatRoutes(variant)).toEqual(formatRoutes(sample));
  });
});

describe('readHostFile', () => {
  it.each<[string, keyof typeof SAMPLES, string]>([
    ['tabs', 'sshConfig', SAMPLES.sshConfig.replace(/ +/g, '\t')],
    ['Key=Value', 'sshConfig', SAMPLES.sshConfig.replace(/(\w) /g, '$1=')],
    ['Key = Value', 'sshConfig', SAMPLES.sshConfig.replace(/(\w) /g, '$1 = ')],
    ['lower-case keywords', 'sshConfig', SAMPLES.sshConfig.toLowerCase()],
    ['quoted values', 'sshConfig', SAMPLES.sshConfig.replace(/(\S+)$/gm, '"$1"')],
    ['typographic quotes', 'sshConfig', SAMPLES.sshConfig.replace(/(\S+)$/gm, '“$1”')],
    ['trailing comments', 'sshConfig', SAMPLES.sshConfig.replace(/\n/g, ' # the "old one\n')],
    ['semicolons', 'csv', SAMPLES.csv.replace(/,/g, ';')],
    ['tabs', 'csv', SAMPLES.csv.replace(/,/g, '\t')],
    ['a sep= line', 'csv', `sep=^\n${SAMPLES.csv.replace(/,/g, '^')}`],
    ['rows of empty cells', 'csv', SAMPLES.csv.replace(/\n/g, '\n,,,,\n')],
    ['a padded title row', 'csv', `Server,,,,\n${SAMPLES.csv}`],
    ['an upper-case header', 'csv', SAMPLES.csv.replace(/.*/, (line) => line.toUpperCase())],
    ['spaces after separators', 'csv', SAMPLES.csv.replace(/,/g, ', ')],
    ['upper-case names', 'rdp', SAMPLES.rdp.replace(/^.*:[si]:/gm, (name) => name.toUpperCase())],
  ])('returns the same hosts with %s in %s', (_name, format, variant) => {
    expect(formatRoutes(variant)).toEqual(formatRoutes(SAMPLES[format]));
  });

  it('detects a tab-separated CSV whose header starts with Host', () => {
    expect(readHostFile('Host\tUser\nweb1\tana\n')).toMatchObject({ format: 'csv' });
  });

  it.each([
    ['empty text', ' \n', /empty/],
    ['binary data', 'PK\x03\x04\0\0', /isn’t a text file/],
    ['prose', '\nDear Ana,\nhere are the servers.', /^Line 2 /],
    ['a header without rows', 'Name,Address\n', /no hosts/],
    ['a config of patterns only', 'Host *\n  User ana\n', /no hosts/],
  ])('rejects %s', (_name, text, expectedMessage) => {
    expect(getProblemMessage(text)).toMatch(expectedMessage);
  });

  describe.each([
    ['an OpenSSH config', '', 'Host '],
    ['a CSV', 'Address\n', ''],
  ])('with %s', (_name, header, linePrefix) => {
    const createFile = (hostCount: number): string =>
      header + Array.from({ length: hostCount }, (_, index) => `${linePrefix}h${index}\n`).join('');

    it('accepts MAX_IMPORT_HOST_COUNT hosts', () => {
      const { hosts } = parseHostFile(createFile(MAX_IMPORT_HOST_COUNT));
      expect(hosts).toHaveLength(MAX_IMPORT_HOST_COUNT);
    });

    it('rejects one more', () => {
      expect(getProblemMessage(createFile(MAX_IMPORT_HOST_COUNT + 1))).toMatch(/10,000 hosts/);
    });
  });
});
