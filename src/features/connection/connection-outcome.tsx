import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Session } from '@/sessions/connection/session';
import { HopList } from './hop-list';
import { getHopRows } from './hop-rows';
import { PaneCover } from './pane-cover';
import { ServerBanner } from './server-banner';

export interface OutcomeAction {
  title: string;
  onPress: () => void;
}

interface ConnectionOutcomeProps {
  session: Session;
  title: string;
  message: string;
  /** The last one is the primary button. They stack in a narrow pane. */
  actions: OutcomeAction[];
  /** A text button below `actions`. */
  dismissAction?: OutcomeAction;
}

/** The screen of an attempt that ended without opening. */
export function ConnectionOutcome({
  session,
  title,
  message,
  actions,
  dismissAction,
}: ConnectionOutcomeProps): ReactElement {
  const failedHop = session.failure && session.hops[session.failure.hopIndex];
  const details = (
    <>
      <Card className="p-4">
        <HopList rows={getHopRows(session)} />
      </Card>
      {failedHop?.banner ? <ServerBanner host={failedHop.host} text={failedHop.banner} /> : null}
    </>
  );
  const footer = (
    <>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {actions.map((action, index) => (
          <Button
            key={action.title}
            variant={index === actions.length - 1 ? 'primary' : 'secondary'}
            className="shrink grow basis-32 px-3"
            {...action}
          />
        ))}
      </View>
      {dismissAction && <Button variant="plain" size="small" {...dismissAction} />}
    </>
  );

  return (
    <PaneCover details={details} footer={footer}>
      <View role="alert" className="gap-2">
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        <Text tone="muted" className="leading-[22px]">
          {message}
        </Text>
      </View>
    </PaneCover>
  );
}
