import { splitAddress } from '../host-address';
import { parseHostFields, quoteText, truncateText, type SourceValue } from './host-fields';
import { catchEntryError, HostEntryError, HostFileError } from './host-file-error';
import type { ParsedEntries } from './parsed-host';

/** `name:type:value`, where the type is s (string), i (integer) or b (binary). */
const SETTING_PATTERN = /^([^:]+):\s*[sib]\s*:(.*)$/i;
const SIGNATURE_PATTERN = /^[^\S\n]*(?:full\saddress\s*[:=]|[a-z ]+:[si]:)/im;
const IMPORTED_SETTING_PATTERN = /^(?:full address|server port|username|domain|gateway\w+)\b/i;

/** Values of `gatewayusagemethod`. */
const GATEWAY_DISABLED_METHODS = ['0', '4'];
const GATEWAY_FALLBACK_METHOD = '2';

export function isRdpFile(text: string): boolean {
  return SIGNATURE_PATTERN.test(text);
}

export function parseRdpFile(text: string): ParsedEntries {
  const settings = parseSettings(text);
  const fullAddress = settings.get('full address') ?? settings.get('alternate full address');
  if (!fullAddress) {
    throw new HostFileError(
      'This .rdp file names no computer. It needs a line such as “full address:s:10.0.4.11”.',
    );
  }

  const { address, port, username } = splitAddress(fullAddress.text);
  const fields = catchEntryError(() =>
    parseHostFields('rdp', {
      address: { ...fullAddress, text: address },
      port: port ? { ...fullAddress, text: port } : settings.get('server port'),
      username: settings.get('username') ?? { ...fullAddress, text: username ?? '' },
      rdpDomain: settings.get('domain'),
    }),
  );
  if (fields instanceof HostEntryError) {
    throw new HostFileError(`Line ${fields.lineNumber}: ${fields.message}`);
  }
  const hosts = [
    {
      ...fields,
      key: 'rdp',
      folderPath: [],
      jumpHostKey: null,
      identityFile: null,
      isUncertain: false,
    },
  ];

  const gateway = settings.get('gatewayhostname');
  const usageMethod = settings.get('gatewayusagemethod')?.text ?? '';
  if (!gateway || GATEWAY_DISABLED_METHODS.includes(usageMethod)) {
    return { hosts, skipped: [] };
  }
  const { lineNumber } = gateway;
  if (usageMethod === GATEWAY_FALLBACK_METHOD) {
    const reason = `Remote Desktop Gateways aren’t supported. ${address} will connect only where it can be reached directly.`;
    return { hosts, skipped: [{ lineNumber, name: truncateText(gateway.text), reason }] };
  }
  const reason = `It connects through the Remote Desktop Gateway ${quoteText(gateway.text)}, which isn’t supported. Add it by hand with an SSH jump host instead.`;
  return { hosts: [], skipped: [{ lineNumber, name: address, reason }] };
}

/** Returns the non-empty settings by lower-case name. */
function parseSettings(text: string): Map<string, SourceValue> {
  const settings = new Map<string, SourceValue>();
  text.split('\n').forEach((rawLine, lineIndex) => {
    const lineNumber = lineIndex + 1;
    const line = rawLine.replace(/\s+/g, ' ').trim();
    const [, rawName, rawValue] = SETTING_PATTERN.exec(line) ?? [];
    const isImported = IMPORTED_SETTING_PATTERN.test(line);
    if (isImported && !rawName) {
      throw new HostFileError(
        `Line ${lineNumber} should have the form name:type:value, such as “full address:s:10.0.4.11”.`,
      );
    }
    const name = rawName?.trim().toLowerCase();
    const value = rawValue?.trim();
    if (!name || !value) {
      return;
    }
    const previous = settings.get(name);
    if (isImported && previous && previous.text !== value) {
      throw new HostFileError(
        `Lines ${previous.lineNumber} and ${lineNumber} both set ${quoteText(name)}. An .rdp file describes one computer.`,
      );
    }
    settings.set(name, { text: value, lineNumber });
  });
  return settings;
}
