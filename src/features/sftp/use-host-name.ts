import { getHostName } from '@/domain/host';
import { useSession } from '@/features/connection/use-session';

export function useHostName(sessionId: string): string {
  const host = useSession(sessionId)?.hops.at(-1)?.host;
  return host ? getHostName(host) : 'Server';
}
