import { useAtomValue } from 'jotai';
import { useWatch } from 'react-hook-form';
import { findRouteError, type RouteError } from '@/domain/jump-chain';
import { hostsAtom } from '@/state/collections';
import type { HostForm } from './use-host-form';

/** Returns the message that saving would give for `field`, or null. */
export function useRouteError({ control }: HostForm, field: RouteError['field']): string | null {
  const hosts = useAtomValue(hostsAtom);
  const [id, jumpHostId, protocol] = useWatch({ control, name: ['id', 'jumpHostId', 'protocol'] });
  const error = findRouteError({ id, jumpHostId, protocol }, hosts);
  return error?.field === field ? error.message : null;
}
