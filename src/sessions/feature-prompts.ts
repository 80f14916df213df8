import type { Host, Protocol } from '@/domain/host';
import type { SshKey } from '@/domain/ssh-key';
import type { AppContext } from '@/state/app-context';
import { createPromptQueue } from './prompt-queue';

export type UpgradeReason = 'hostLimit' | 'browsing';

export type HostEditorRequest =
  { mode: 'edit'; hostId: string } | { mode: 'new'; protocol?: Protocol; folderId?: string | null };

export interface HostPickerRequest {
  title: string;
  /** Null lists every host. */
  protocol: Protocol | null;
}

interface KeyInstallationRequest {
  host: Host;
  /** The key that is selected at first. */
  keyId?: string;
}

export const proUpgradePrompts = createPromptQueue<UpgradeReason, true>();
export const hostEditorPrompts = createPromptQueue<HostEditorRequest, Host>();
export const hostPickerPrompts = createPromptQueue<HostPickerRequest, Host>();
export const newKeyPrompts = createPromptQueue<'generate' | 'import', SshKey>();
export const keyInstallationPrompts = createPromptQueue<KeyInstallationRequest, never>();
export const importPrompts = createPromptQueue<null, never>();

export function cancelFeaturePrompts(context: AppContext): void {
  for (const queue of [
    proUpgradePrompts,
    hostEditorPrompts,
    hostPickerPrompts,
    newKeyPrompts,
    importPrompts,
    keyInstallationPrompts,
  ]) {
    queue.cancelAll(context);
  }
}

/** Opens the Paywall. Resolves with true when it closes with Pro unlocked. */
export async function requestProUpgrade(
  context: AppContext,
  reason: UpgradeReason,
): Promise<boolean> {
  return (await proUpgradePrompts.request(context, reason)) ?? false;
}

/** Opens the Host Editor. Resolves with the saved host, or with null. */
export const requestHostEditor = hostEditorPrompts.request;

/** Opens the host picker. Resolves with the chosen host, or with null. */
export const requestHost = hostPickerPrompts.request;

/** Opens the sheet that generates or imports a key. Resolves with the stored key, or with null. */
export const requestNewKey = newKeyPrompts.request;

/** Opens the sheet that installs a key on a host. Resolves when it closes. */
export const requestKeyInstallation = keyInstallationPrompts.request;

/** Opens the import of a host file or a backup. Resolves when it closes. */
export async function requestImport(context: AppContext): Promise<void> {
  await importPrompts.request(context, null);
}
