import { useAtomValue } from 'jotai';
import Monitor from 'lucide-react-native/icons/monitor';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import type { Host } from '@/domain/host';
import { hostPickerPrompts, requestHostEditor } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { HostListSheet } from './host-list-sheet';

const EMPTY_STATES = {
  ssh: {
    icon: SquareTerminal,
    title: 'No SSH hosts yet',
    message: 'Add a server to open a shell or browse its files.',
  },
  rdp: {
    icon: Monitor,
    title: 'No Windows hosts yet',
    message: 'Add a PC or a server that has Remote Desktop turned on.',
  },
  any: {
    icon: Server,
    title: 'No hosts yet',
    message: 'Save a server or a Windows PC once, then connect with one tap.',
  },
};

/** Answers `requestHost`. */
export function HostPickerLayer(): ReactElement | null {
  const context = useAppContext();
  const prompt = useAtomValue(hostPickerPrompts.currentAtom);
  if (!prompt) {
    return null;
  }
  const { request, respond } = prompt;
  const isListed = (host: Host): boolean => (request.protocol ?? host.protocol) === host.protocol;

  async function handleAdd(): Promise<void> {
    const host = await requestHostEditor(context, {
      mode: 'new',
      protocol: request.protocol ?? undefined,
    });
    if (host && isListed(host)) {
      respond(host);
    }
  }

  return (
    <HostListSheet
      key={prompt.id}
      title={request.title}
      onClose={() => respond(null)}
      action={
        <IconButton label="Add" icon={Plus} variant="card" onPress={() => void handleAdd()} />
      }
      isListed={isListed}
      onSelect={respond}
      emptyState={
        <EmptyState {...EMPTY_STATES[request.protocol ?? 'any']}>
          <Button title="Add a host" icon={Plus} onPress={() => void handleAdd()} />
        </EmptyState>
      }
    />
  );
}
