import type { ComponentProps, ReactElement } from 'react';
import { StatusDot } from '@/components/ui/status-dot';
import type { SessionState } from '@/domain/session';

export const SESSION_STATUSES: Record<SessionState, ComponentProps<typeof StatusDot>> = {
  connecting: { tone: 'warning', label: 'Connecting' },
  verifying: { tone: 'warning', label: 'Connecting' },
  authenticating: { tone: 'warning', label: 'Connecting' },
  open: { tone: 'success', label: 'Connected' },
  closed: { tone: 'muted', label: 'Disconnected' },
  failed: { tone: 'destructive', label: 'Failed' },
};

export function SessionStatusDot({ state }: { state: SessionState }): ReactElement {
  return <StatusDot {...SESSION_STATUSES[state]} />;
}
