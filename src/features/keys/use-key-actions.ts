import { useDialogs } from '@/components/ui/dialogs';
import { useToast } from '@/components/ui/toast';
import { formatCount } from '@/domain/count-text';
import type { Host } from '@/domain/host';
import { formatHostNames } from '@/domain/host-names-text';
import { formatAuthorizedKey, getFingerprint } from '@/domain/public-key';
import { nameSchema } from '@/domain/record-fields';
import type { SshKey } from '@/domain/ssh-key';
import { useAppContext } from '@/state/app-context';
import { deleteKey, forgetKeyPassphrase, getKeyHosts, renameKey } from '@/state/keys';
import { runWithLockGrace } from '@/state/lock/inactivity';

type KeyAction = (key: SshKey) => void;

interface KeyActions {
  copyPublicKey: KeyAction;
  copyFingerprint: KeyAction;
  sharePublicKey: KeyAction;
  askToRename: KeyAction;
  askToDelete: KeyAction;
  forgetPassphrase: KeyAction;
}

/** The actions that the key detail and the long-press menu share. Each reports its own failure. */
export function useKeyActions(): KeyActions {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const { clipboard, sharing } = context.services;

  function createAction(errorText: string, runAction: (key: SshKey) => Promise<void>): KeyAction {
    return (key) => {
      runAction(key).catch(() => toast.showError(errorText));
    };
  }

  return {
    copyPublicKey: createAction('Couldn’t copy the public key. Try again.', async (key) => {
      await clipboard.writeText(formatAuthorizedKey(key));
      toast.showSuccess('Public key copied');
    }),
    copyFingerprint: createAction('Couldn’t copy the fingerprint. Try again.', async (key) => {
      await clipboard.writeText(getFingerprint(key.publicKey));
      toast.showSuccess('Fingerprint copied');
    }),
    sharePublicKey: createAction('Couldn’t share the public key. Copy it instead.', (key) =>
      runWithLockGrace(context, () => sharing.shareText(formatAuthorizedKey(key))),
    ),
    askToRename: createAction('Couldn’t rename the key. Try again.', async (key) => {
      const name = await dialogs.askText({
        title: 'Rename key',
        label: 'Name',
        initialValue: key.name,
        confirmTitle: 'Save',
        getError: (text) => nameSchema.safeParse(text).error?.issues[0]?.message ?? null,
      });
      if (name !== null) {
        await renameKey(context, key.id, name);
        toast.showSuccess('Key renamed');
      }
    }),
    askToDelete: createAction('Couldn’t delete the key. Try again.', async (key) => {
      const isConfirmed = await dialogs.confirm({
        title: `Delete “${key.name}”?`,
        message: describeDeletion(getKeyHosts(context, key.id)),
        confirmTitle: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteKey(context, key.id);
        toast.showSuccess('Key deleted');
      }
    }),
    forgetPassphrase: createAction('Couldn’t forget the passphrase. Try again.', async (key) => {
      const isConfirmed = await dialogs.confirm({
        title: 'Forget the passphrase?',
        message: `You’ll need to type it to connect with “${key.name}”.`,
        confirmTitle: 'Forget',
        isDestructive: true,
      });
      if (isConfirmed) {
        await forgetKeyPassphrase(context, key.id);
        toast.showSuccess('Passphrase forgotten');
      }
    }),
  };
}

function describeDeletion(hosts: readonly Host[]): string {
  const consequence = 'The private key is erased from this device and can’t be recovered.';
  if (hosts.length === 0) {
    return consequence;
  }
  return `${formatCount(hosts.length, 'host')} will need another way to sign in: ${formatHostNames(hosts)}. ${consequence}`;
}
