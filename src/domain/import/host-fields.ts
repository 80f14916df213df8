import type { Protocol } from '../host';
import { createHostFormValues, hostFormSchema } from '../host-form';
import { HostEntryError } from './host-file-error';
import type { ParsedHost } from './parsed-host';

const MAX_QUOTED_LENGTH = 60;
const REPLACEMENT_CHARACTER = '\ufffd';

const FIELD_NAMES = {
  address: 'address',
  port: 'port',
  username: 'username',
  rdpDomain: 'domain',
  label: 'name',
};

type FieldKey = keyof typeof FIELD_NAMES;

export type HostFields = Pick<ParsedHost, FieldKey | 'protocol'>;

/** Text from the file, with the line that holds it. */
export interface SourceValue {
  text: string;
  lineNumber: number;
}

/** Applies the host editor's rules. Throws a `HostEntryError` for the first invalid value. */
export function parseHostFields(
  protocol: Protocol,
  values: { address: SourceValue } & Partial<Record<FieldKey, SourceValue>>,
): HostFields {
  Object.values(values).forEach((value) => value && assertDecoded(value));
  const defaults = createHostFormValues({ id: 'import', protocol, folderId: null, keyId: null });
  const result = hostFormSchema.safeParse({
    ...defaults,
    address: values.address.text,
    port: values.port?.text || defaults.port,
    username: values.username?.text ?? '',
    rdpDomain: values.rdpDomain?.text ?? '',
    label: values.label?.text ?? '',
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    const fieldKey = issue?.path[0] as FieldKey;
    const { text, lineNumber } = values[fieldKey] ?? values.address;
    const cause = text ? `${quoteText(text)} isn’t valid` : 'is missing';
    throw new HostEntryError(
      `The ${FIELD_NAMES[fieldKey]} ${cause}. ${issue?.message}`,
      lineNumber,
    );
  }
  const { label, address, port, username, rdpDomain } = result.data;
  return { label, address, port, protocol, username, rdpDomain };
}

/** `decodeText` substitutes U+FFFD for the non-ASCII bytes of a legacy encoding. */
export function assertDecoded({ text, lineNumber }: SourceValue): void {
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new HostEntryError(
      `${quoteText(text)} has characters that can’t be read. Save the file as UTF-8.`,
      lineNumber,
    );
  }
}

export function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}
