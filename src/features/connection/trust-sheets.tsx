import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ButtonStack } from '@/components/ui/button-stack';
import { Card } from '@/components/ui/card';
import type { IconComponent } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getHostName } from '@/domain/host';
import type { Route } from '@/sessions/connection/route';
import { TILE_COLORS } from '@/theme/tokens';
import { formatRoute } from './route-text';

export interface TrustCallbacks {
  onTrust: () => void;
  onCancel: () => void;
}

interface TrustSheetProps extends TrustCallbacks {
  route: Route;
  /** The rows of the card that identifies the server. */
  children: ReactNode;
}

interface FirstUseSheetProps extends TrustSheetProps {
  icon: IconComponent;
  /** Set when another jump chain holds a different record for the same address. */
  conflictWarning: string | null;
}

/** Asks whether to trust a host key or certificate that has no stored record. */
export function FirstUseSheet({
  route,
  icon,
  conflictWarning,
  onTrust,
  onCancel,
  children,
}: FirstUseSheetProps): ReactElement {
  return (
    <Sheet
      title={`Trust ${getHostName(route.host)}?`}
      subtitle={formatRoute(route)}
      leading={<IconTile icon={icon} color={TILE_COLORS.blue} size={48} />}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button title="Cancel" variant="secondary" onPress={onCancel} />
          <Button title="Trust" onPress={onTrust} />
        </ButtonRow>
      }
    >
      <Text tone="muted">
        This is your first connection to this server. Check that the fingerprint matches the one its
        administrator gave you.
      </Text>
      {conflictWarning !== null && (
        <Notice
          tone="warning"
          message={`${conflictWarning} That is expected only if this is a different machine.`}
        />
      )}
      <Card>{children}</Card>
    </Sheet>
  );
}

interface ChangedIdentitySheetProps extends TrustSheetProps {
  title: string;
  warning: string;
  replaceTitle: string;
}

/** Warns that a host key or certificate differs from the stored one. Cancel is the main button. */
export function ChangedIdentitySheet({
  route,
  title,
  warning,
  replaceTitle,
  onTrust,
  onCancel,
  children,
}: ChangedIdentitySheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      titleTone="destructive"
      subtitle={[route.host.label, formatRoute(route)].filter(Boolean).join(' · ')}
      leading={<IconTile icon={ShieldAlert} color={TILE_COLORS.red} size={48} />}
      onClose={onCancel}
      footer={
        <ButtonStack>
          <Button title="Cancel" onPress={onCancel} />
          <Button title={replaceTitle} variant="destructive" onPress={onTrust} />
        </ButtonStack>
      }
    >
      <Notice tone="destructive" message={warning} />
      <Card>{children}</Card>
    </Sheet>
  );
}
