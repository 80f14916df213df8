import { v4 as createUuid } from 'uuid';
import type { AppContext } from './app-context';

export function createId({ services }: AppContext): string {
  // Hermes has no crypto.getRandomValues, so uuid receives its 16 random bytes.
  return createUuid({ random: services.random.getBytes(16) });
}
