import { getRandomValues } from 'expo-crypto';
import type { Random } from '@/services/random';

export const deviceRandom: Random = {
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
