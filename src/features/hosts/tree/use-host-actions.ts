import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import KeyRound from 'lucide-react-native/icons/key-round';
import Monitor from 'lucide-react-native/icons/monitor';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Trash from 'lucide-react-native/icons/trash';
import { useDialogs } from '@/components/ui/dialogs';
import { useToast } from '@/components/ui/toast';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import { getHostName, type Host } from '@/domain/host';
import { requestHostEditor, requestKeyInstallation } from '@/sessions/feature-prompts';
import { openHost } from '@/sessions/workspace/tabs';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { deleteHost, duplicateHost, moveHost, setHostPinned } from '@/state/hosts';
import { describeDependents } from '../deletion-text';
import { requestFolder } from '../folders/folder-picker-sheet';
import { retryAfterUpgrade } from '../retry-after-upgrade';
import type { MenuAction } from './menu-action';

const CONNECT_ACTIONS = {
  ssh: [
    { kind: 'ssh', title: 'Connect SSH', icon: SquareTerminal, symbolName: 'terminal' },
    { kind: 'sftp', title: 'Connect SFTP', icon: ArrowDownUp, symbolName: 'arrow.up.arrow.down' },
  ],
  rdp: [{ kind: 'rdp', title: 'Connect RDP', icon: Monitor, symbolName: 'display' }],
} as const;

export function useHostActions(host: Host): MenuAction[] {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useFailureToast();
  const name = getHostName(host);

  async function handleDuplicate(): Promise<void> {
    const result = await retryAfterUpgrade(context, () => duplicateHost(context, host.id));
    if (result.status === 'saved') {
      toast.showSuccess(`Added ${getHostName(result.host)}`);
    }
  }

  async function handleMove(): Promise<void> {
    const choice = await requestFolder(dialogs, {
      title: `Move ${name}`,
      currentId: host.folderId,
    });
    if (choice) {
      await moveHost(context, host.id, choice.id);
      toast.showSuccess(`Moved ${name} to ${choice.name}`);
    }
  }

  async function handlePin(): Promise<void> {
    await setHostPinned(context, host.id, !host.pinned);
    toast.showSuccess(host.pinned ? `Unpinned ${name}` : `Pinned ${name} to Home`);
  }

  async function handleDelete(): Promise<void> {
    const loss = host.secretRef ? 'Its saved password is deleted too.' : 'This can’t be undone.';
    const dependentsText = describeDependents([host.id], context.store.get(hostsAtom));
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${name}?`,
      message: dependentsText ? `${dependentsText} ${loss}` : loss,
      confirmTitle: 'Delete host',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteHost(context, host.id);
      toast.showSuccess(`Deleted ${name}`);
    }
  }

  const installKeyAction: MenuAction = {
    title: 'Install a key…',
    icon: KeyRound,
    symbolName: 'key',
    onSelect: () => void requestKeyInstallation(context, { host }),
  };

  return [
    ...CONNECT_ACTIONS[host.protocol].map(({ kind, ...action }) => ({
      ...action,
      onSelect: () => openHost(context, host.id, { kind, newTab: true }),
    })),
    {
      title: 'Edit',
      icon: Pencil,
      symbolName: 'pencil',
      onSelect: () => void requestHostEditor(context, { mode: 'edit', hostId: host.id }),
    },
    ...(host.protocol === 'ssh' ? [installKeyAction] : []),
    {
      title: 'Duplicate',
      icon: Copy,
      symbolName: 'plus.square.on.square',
      onSelect: () => void runAction(handleDuplicate),
    },
    {
      title: 'Move to…',
      icon: FolderInput,
      symbolName: 'folder',
      onSelect: () => void runAction(handleMove),
    },
    {
      ...(host.pinned
        ? { title: 'Unpin', icon: PinOff, symbolName: 'pin.slash' }
        : { title: 'Pin', icon: Pin, symbolName: 'pin' }),
      onSelect: () => void runAction(handlePin),
    },
    {
      title: 'Delete',
      icon: Trash,
      symbolName: 'trash',
      isDestructive: true,
      onSelect: () => void runAction(handleDelete),
    },
  ];
}
