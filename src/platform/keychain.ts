import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '@/services/keychain';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceKeychain: Keychain = {
  readItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
  writeItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
