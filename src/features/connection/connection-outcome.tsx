import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Session } from '@/sessions/connection/session';
import { HopList } from './hop-list';
import { getHopRows } from './hop-rows';
import { PaneCover } from './pane-cover';
import { PaneSummary } from './pane-summary';
import { ServerBanner } from './server-banner';

const BUTTON_CLASSES = 'shrink grow basis-32 px-3';

export interface OutcomeAction {
  title: string;
  onPress: () => void;
}

interface ConnectionOutcomeProps {
  session: Session;
  title: string;
  message: string;
  /** The last one is the primary button. */
  actions: OutcomeAction[];
  /** A text button below `actions`. */
  dismissAction?: OutcomeAction;
}

/** The screen of an attempt that ended without opening. A small pane shows it in a sheet. */
export function ConnectionOutcome({
  session,
  title,
  message,
  actions,
  dismissAction,
}: ConnectionOutcomeProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rows = getHopRows(session);
  const failedHop = session.failure && session.hops[session.failure.hopIndex];
  const primaryAction = actions.at(-1);
  const actionButtons = (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {actions.map((action) => (
        <Button
          key={action.title}
          title={action.title}
          variant={action === primaryAction ? 'primary' : 'secondary'}
          className={BUTTON_CLASSES}
          onPress={() => {
            setIsSheetOpen(false);
            action.onPress();
          }}
        />
      ))}
    </View>
  );
  const footer = (
    <>
      {actionButtons}
      {dismissAction && <Button variant="plain" size="small" {...dismissAction} />}
    </>
  );
  const details = (
    <>
      <Card className="p-4">
        <HopList rows={rows} />
      </Card>
      {failedHop?.banner ? <ServerBanner host={failedHop.host} text={failedHop.banner} /> : null}
    </>
  );
  const summary = (
    <PaneSummary row={rows.find(({ state }) => state === 'failed') ?? rows.at(-1)}>
      <Button
        title="Details"
        variant="secondary"
        size="small"
        className={BUTTON_CLASSES}
        onPress={() => setIsSheetOpen(true)}
      />
      {primaryAction && <Button size="small" className={BUTTON_CLASSES} {...primaryAction} />}
    </PaneSummary>
  );

  return (
    <>
      <PaneCover details={details} footer={footer} summary={summary}>
        <View role="alert" className="gap-2">
          <Text role="heading" variant="title" numberOfLines={3}>
            {title}
          </Text>
          <Text tone="muted" className="leading-[22px]">
            {message}
          </Text>
        </View>
      </PaneCover>
      {isSheetOpen && (
        <Sheet
          title={title}
          trailing={
            <IconButton
              label="Close"
              icon={X}
              variant="card"
              onPress={() => setIsSheetOpen(false)}
            />
          }
          footer={actionButtons}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text tone="muted">{message}</Text>
          {details}
        </Sheet>
      )}
    </>
  );
}
