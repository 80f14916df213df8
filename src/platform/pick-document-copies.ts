import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';

/** Resolves with one temporary copy of each picked file. The caller moves or deletes it. */
export async function pickDocumentCopies(options: {
  multiple: boolean;
}): Promise<DocumentPickerAsset[]> {
  // The iOS picker makes its own copy. Asking for a second would leave the first, which can be a
  // private key, in the temporary directory.
  const copyToCacheDirectory = Platform.OS === 'android';
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory });
  return assets ?? [];
}
