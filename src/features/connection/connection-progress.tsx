import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { connectionPrompts } from '@/sessions/connection/connection-prompts';
import type { Session } from '@/sessions/connection/session';
import { HopList } from './hop-list';
import { getHopRows } from './hop-rows';
import { PaneCover } from './pane-cover';
import { PaneSummary } from './pane-summary';
import { ServerBanner } from './server-banner';

interface ConnectionProgressProps {
  session: Session;
  onCancel: () => void;
}

export function ConnectionProgress({ session, onCancel }: ConnectionProgressProps): ReactElement {
  const request = useAtomValue(connectionPrompts.currentAtom)?.request;
  const currentHop = session.hops.find(({ step }) => step !== 'ready');
  const isPrompting = request !== undefined && request.route.host.id === currentHop?.host.id;
  const hasChangedKey =
    isPrompting && request.type !== 'credential' && request.verdict.status === 'changed';
  const rows = getHopRows(session, hasChangedKey);
  const bannerHop = session.hops.filter(({ banner }) => banner !== null).at(-1);

  const cancelButton = (
    <Button
      title="Cancel"
      variant="secondary"
      size="small"
      onPress={onCancel}
      className="min-w-32 self-center"
    />
  );
  const banner = bannerHop?.banner ? (
    <ServerBanner host={bannerHop.host} text={bannerHop.banner} />
  ) : null;

  // An open prompt shows the banner and has its own Cancel.
  return (
    <PaneCover
      isTopAligned={isPrompting}
      details={isPrompting ? null : banner}
      footer={isPrompting ? null : cancelButton}
      summary={
        <PaneSummary row={rows.find(({ state }) => state !== 'done')}>
          {!isPrompting && cancelButton}
        </PaneSummary>
      }
    >
      <Card className="p-4">
        <HopList rows={rows} />
      </Card>
    </PaneCover>
  );
}
