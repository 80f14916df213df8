import { decodeText } from '@/domain/decode-text';
import { MAX_KEY_BYTE_COUNT } from '@/domain/private-key-text';
import type { AppContext } from '@/state/app-context';
import { inspectKeyText } from '@/state/keys';
import { runWithLockGrace } from '@/state/lock/inactivity';
import type { ImportProblem } from './key-problem-text';

export type KeySource = 'file' | 'clipboard';

/** A private key that has been read but not stored. */
export interface KeyCandidate {
  source: KeySource;
  text: string;
  fileName: string | null;
  /** Null while the key is encrypted and its passphrase is unknown. */
  publicKey: string | null;
}

export type KeySourceResult =
  { status: 'read'; candidate: KeyCandidate } | { status: 'cancelled' } | { status: ImportProblem };

/** Reads and checks the key in a picked file or on the clipboard. Never rejects. */
export async function readKeySource(
  context: AppContext,
  source: KeySource,
): Promise<KeySourceResult> {
  const { clipboard, documentPicker } = context.services;
  try {
    if (source === 'clipboard') {
      return await checkText(context, { source, text: await clipboard.readText(), fileName: null });
    }
    const document = await runWithLockGrace(context, () =>
      documentPicker.readDocument(MAX_KEY_BYTE_COUNT),
    );
    if (document.status !== 'picked') {
      return { status: document.status };
    }
    const text = decodeText(document.bytes);
    return await checkText(context, { source, text, fileName: document.name });
  } catch {
    return { status: 'unreadable' };
  }
}

async function checkText(
  context: AppContext,
  input: Omit<KeyCandidate, 'publicKey'>,
): Promise<KeySourceResult> {
  const inspection = await inspectKeyText(context, input.text, null);
  switch (inspection.status) {
    case 'valid':
      return { status: 'read', candidate: { ...input, publicKey: inspection.publicKey } };
    case 'passphraseRequired':
    case 'wrongPassphrase':
      return { status: 'read', candidate: { ...input, publicKey: null } };
    default:
      return { status: inspection.status };
  }
}
