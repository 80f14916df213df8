import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/services/clipboard';

export const deviceClipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
