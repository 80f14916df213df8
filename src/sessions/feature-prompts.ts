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

export const proUpgradePrompts = createPromptQueue<UpgradeReason, true>();
export const hostEditorPrompts = createPromptQueue<HostEditorRequest, Host>();
export const hostPickerPrompts = createPromptQueue<HostPickerRequest, Host>();
export const newKeyPrompts = createPromptQueue<'generate' | 'import', SshKey>();

export function cancelFeaturePrompts(context: AppContext): void {
  for (const queue of [proUpgradePrompts, hostEditorPrompts, hostPickerPrompts, newKeyPrompts]) {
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
