import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { getHostName } from '@/domain/host';
import { resolveJumpChain } from '@/domain/jump-chain';
import { hostsAtom } from '@/state/collections';
import { FieldError } from './field-error';
import { setFields, type HostSectionProps } from './use-host-form';
import { JumpHostSheet } from './jump-host-sheet';
import { RoutePreview } from './route-preview';
import { useRouteError } from './use-route-error';

export function RouteSection({ form }: HostSectionProps): ReactElement {
  const hosts = useAtomValue(hostsAtom);
  const [isOpen, setIsOpen] = useState(false);
  const [id, jumpHostId, label, address, protocol, iconRef] = useWatch({
    control: form.control,
    name: ['id', 'jumpHostId', 'label', 'address', 'protocol', 'iconRef'],
  });
  const routeError = useRouteError(form, 'jumpHostId');
  const chain = resolveJumpChain({ id, jumpHostId }, hosts);
  const jumpHost = jumpHostId === null ? undefined : hosts.get(jumpHostId);
  const absentName = jumpHostId === null ? 'None' : 'Deleted host';

  return (
    <Section title="Route">
      <Card>
        <Row
          title="Jump host"
          value={jumpHost ? getHostName(jumpHost) : absentName}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
        {chain.status === 'resolved' && (
          <RoutePreview hops={[...chain.jumpHosts, { id, label, address, protocol, iconRef }]} />
        )}
      </Card>
      {routeError !== null && <FieldError message={routeError} />}
      {isOpen && (
        <JumpHostSheet
          hostId={id}
          currentId={jumpHostId}
          onSelect={(value) => {
            setFields(form, { jumpHostId: value });
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}
