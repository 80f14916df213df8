import { z } from 'zod';
import { DEFAULT_PORTS, hostSchema, type Host, type Protocol } from './host';
import { isValidAddress } from './host-address';
import { portSchema } from './record-fields';
import { startupCommandSchema } from './startup-command';

/** A new draft already has its `id`, so saving it twice stores one host. */
export interface HostDraft extends Omit<Host, 'secretRef' | 'pinned' | 'lastUsedAt' | 'createdAt'> {
  /** A string replaces the saved password, null removes it, and undefined keeps it. */
  password?: string | null;
}

export const MAX_TEXT_LENGTH = 255;
/** `DOMAIN\account`. */
const LOGON_NAME_PATTERN = /^([^\\]+)\\(.+)$/;

export const singleLineSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer.`)
  .regex(/^[\x20-\x7e\xa0-\uffff]*$/, 'Use one line of text.');

const fieldsSchema = hostSchema
  .omit({ secretRef: true, pinned: true, lastUsedAt: true, createdAt: true })
  .extend({
    label: singleLineSchema,
    address: z
      .string()
      .trim()
      .min(1, 'Enter an address.')
      .refine(isValidAddress, 'Enter a hostname or an IP address, such as 10.0.4.11.'),
    port: z
      .string()
      .trim()
      .refine(
        (text) => /^\d+$/.test(text) && portSchema.safeParse(Number(text)).success,
        'Enter a port from 1 to 65535.',
      ),
    username: singleLineSchema,
    /** Never trimmed: spaces are part of a password. */
    password: z.string().max(1_000, 'Use 1,000 characters or fewer.'),
    keepsSavedPassword: z.boolean(),
    startupCommand: startupCommandSchema,
    rdpDomain: singleLineSchema,
  });

export type HostFormValues = z.input<typeof fieldsSchema>;

export const hostFormSchema = z
  .transform(clearHiddenFields)
  .pipe(
    fieldsSchema.refine((form) => form.authMethod !== 'key' || form.keyId !== null, {
      path: ['keyId'],
      message: 'Choose a key, or sign in another way.',
    }),
  )
  .transform(({ keepsSavedPassword, ...form }): HostDraft => {
    const [, domain, account] =
      (form.protocol === 'rdp' && LOGON_NAME_PATTERN.exec(form.username)) || [];
    return {
      ...form,
      port: Number(form.port),
      username: account ?? form.username,
      rdpDomain: domain ?? (form.rdpDomain || null),
      password: form.password || (keepsSavedPassword ? undefined : null),
    };
  });

/** A field that the editor hides is neither validated nor saved. */
function clearHiddenFields(form: HostFormValues): HostFormValues {
  if (form.protocol === 'rdp') {
    return {
      ...form,
      authMethod: 'password',
      keyId: null,
      terminalThemeId: null,
      startupCommand: '',
    };
  }
  return form.authMethod === 'key'
    ? { ...form, rdpDomain: '', password: '' }
    : { ...form, rdpDomain: '', keyId: null };
}

export function hasPasswordField(form: Pick<Host, 'protocol' | 'authMethod'>): boolean {
  return form.protocol === 'rdp' || form.authMethod !== 'key';
}

export function createHostFormValues(
  fields: Pick<Host, 'id' | 'protocol' | 'folderId' | 'keyId'>,
): HostFormValues {
  return {
    ...fields,
    label: '',
    address: '',
    port: String(DEFAULT_PORTS[fields.protocol]),
    username: '',
    authMethod: fields.keyId === null ? 'password' : 'key',
    password: '',
    keepsSavedPassword: false,
    jumpHostId: null,
    iconRef: null,
    terminalThemeId: null,
    startupCommand: '',
    rdpDomain: '',
    rdpNativeResolution: true,
  };
}

export function getHostFormValues(host: Host): HostFormValues {
  return {
    ...host,
    port: String(host.port),
    password: '',
    keepsSavedPassword: host.secretRef !== null,
    startupCommand: host.startupCommand ?? '',
    rdpDomain: host.rdpDomain ?? '',
  };
}

/** The port follows the protocol until it is edited. */
export function getPortForProtocol(
  form: Pick<HostFormValues, 'port' | 'protocol'>,
  newProtocol: Protocol,
): string {
  const isDefault = form.port === '' || form.port === String(DEFAULT_PORTS[form.protocol]);
  return isDefault ? String(DEFAULT_PORTS[newProtocol]) : form.port;
}
