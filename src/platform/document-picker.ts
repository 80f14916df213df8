import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker, PickedDocument } from '@/services/document-picker';

async function pickAndRead(maxByteCount: number): Promise<PickedDocument> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return { status: 'cancelled' };
  }
  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxByteCount) {
      return { status: 'tooLarge', name: asset.name };
    }
    return { status: 'picked', name: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

export const deviceDocumentPicker: DocumentPicker = {
  readDocument: (maxByteCount) => pickAndRead(maxByteCount).catch(() => ({ status: 'unreadable' })),
};
