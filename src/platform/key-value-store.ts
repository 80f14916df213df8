import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/services/key-value-store';

// AsyncStorage rejects an empty batch.
export const deviceKeyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readValues: async (keys) => (keys.length === 0 ? [] : [...(await AsyncStorage.multiGet(keys))]),
  async writeValues(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  async removeValues(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};
