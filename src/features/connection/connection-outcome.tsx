import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Session } from '@/sessions/connection/session';
import { HopList } from './hop-list';
import { getHopRows } from './hop-rows';
import { PaneCover } from './pane-cover';
import { ServerBanner } from './server-banner';

interface ConnectionOutcomeProps {
  session: Session;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** The screen of an attempt that ended without opening. */
export function ConnectionOutcome({
  session,
  title,
  message,
  children,
}: ConnectionOutcomeProps): ReactElement {
  const failedHop = session.failure && session.hops[session.failure.hopIndex];
  return (
    <PaneCover footer={children}>
      <View role="alert" className="gap-2">
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        <Text tone="muted" className="leading-[22px]">
          {message}
        </Text>
      </View>
      <Card className="p-[18px]">
        <HopList rows={getHopRows(session)} />
      </Card>
      {failedHop?.banner ? <ServerBanner host={failedHop.host} text={failedHop.banner} /> : null}
    </PaneCover>
  );
}
