import { utf8ToBytes } from '@noble/hashes/utils.js';

/** An RSA 16384 key is under 13 KB, so a larger input is not a key. */
export const MAX_KEY_BYTE_COUNT = 64 * 1024;

export type KeyTextProblem =
  | 'empty'
  | 'tooLarge'
  | 'publicKey'
  | 'puttyKey'
  | 'certificate'
  | 'multipleKeys'
  | 'truncated'
  | 'unsupportedType'
  | 'malformed'
  | 'notAKey';

export type KeyExtraction = { status: 'found'; privateKey: string } | { status: KeyTextProblem };

const PEM_LINE_PATTERN = /.{1,64}/g;
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;
const BEGIN_MARKER_PATTERN = /BEGIN ((?:OPENSSH |RSA |EC |ENCRYPTED )?PRIVATE KEY)-+/g;
/** The RFC 1421 headers of an encrypted traditional PEM key. */
const ENCRYPTION_HEADERS_PATTERN = /Proc-Type:\s*4,ENCRYPTED\s*DEK-Info:\s*([\w-]+,[0-9A-Fa-f]+)/;

/** Inputs that people mistake for a supported private key. The first match names the problem. */
const OTHER_FORMATS: [RegExp, KeyTextProblem][] = [
  [/PuTTY-User-Key-File-\d/, 'puttyKey'],
  [/BEGIN [A-Z0-9 ]+ PRIVATE KEY/, 'unsupportedType'],
  [/END [A-Z ]*PRIVATE KEY/, 'truncated'],
  [/BEGIN CERTIFICATE|-cert-v01@openssh\.com/, 'certificate'],
  [/BEGIN [A-Z0-9 ]*PUBLIC KEY|(?:ssh|ecdsa)-[\w@.-]{1,64}\s+AAAA/, 'publicKey'],
];

/**
 * Finds the one private key in pasted or saved `text` and rewrites it as a canonical PEM block,
 * which is the only layout that libssh2 reads. The key material is not validated here.
 */
export function extractPrivateKey(text: string): KeyExtraction {
  if (utf8ToBytes(text).length > MAX_KEY_BYTE_COUNT) {
    return { status: 'tooLarge' };
  }
  const normalizedText = normalizeText(text);
  const [beginMarker, secondBeginMarker] = normalizedText.matchAll(BEGIN_MARKER_PATTERN);
  if (!beginMarker) {
    return { status: classifyOtherText(normalizedText) };
  }
  if (secondBeginMarker) {
    return { status: 'multipleKeys' };
  }
  const [markerText, label = ''] = beginMarker;
  const remainingText = normalizedText.slice(beginMarker.index + markerText.length);
  const endIndex = remainingText.indexOf(`-END ${label}`);
  return endIndex === -1
    ? { status: 'truncated' }
    : formatPemBlock(label, remainingText.slice(0, endIndex));
}

/** Reverts what editors, mail clients and JSON or .env files do to a key. */
function normalizeText(text: string): string {
  return text
    .replace(/[\u200b-\u200d\u2060\ufeff]/g, '') // Zero-width characters and the BOM.
    .replace(/[\u2010-\u2015]/g, '-') // Smart dashes.
    .replace(/\\[rn\r\n]|\r/g, '\n') // Escaped line breaks, as in JSON and RTF, and CR.
    .replace(/[^\S\n]+/g, ' ') // Tabs and non-breaking spaces.
    .replace(/^[ >]+/gm, ''); // Indentation and mail quoting.
}

function classifyOtherText(text: string): KeyTextProblem {
  if (text.trim() === '') {
    return 'empty';
  }
  return OTHER_FORMATS.find(([pattern]) => pattern.test(text))?.[1] ?? 'notAKey';
}

/** `content` ends with the leading dashes of the END marker. */
function formatPemBlock(label: string, content: string): KeyExtraction {
  const cipherInfo = ENCRYPTION_HEADERS_PATTERN.exec(content)?.[1];
  const body = content
    .replace(ENCRYPTION_HEADERS_PATTERN, '')
    .replace(/\s/g, '')
    .replace(/-{1,5}$/, '');
  if (!BASE64_PATTERN.test(body)) {
    return { status: 'malformed' };
  }
  const lines = [
    `-----BEGIN ${label}-----`,
    ...(cipherInfo ? ['Proc-Type: 4,ENCRYPTED', `DEK-Info: ${cipherInfo}`, ''] : []),
    ...(body.match(PEM_LINE_PATTERN) ?? []),
    `-----END ${label}-----`,
  ];
  return { status: 'found', privateKey: `${lines.join('\n')}\n` };
}
