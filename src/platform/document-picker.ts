import { File } from 'expo-file-system';
import type { DocumentPicker, PickedDocument } from '@/services/document-picker';
import { pickDocumentCopies } from './pick-document-copies';

async function pickAndRead(maxByteCount: number): Promise<PickedDocument> {
  const [asset] = await pickDocumentCopies({ multiple: false });
  if (!asset) {
    return { status: 'cancelled' };
  }
  const copy = new File(asset.uri);
  try {
    if (copy.size > maxByteCount) {
      return { status: 'tooLarge', name: asset.name };
    }
    return { status: 'picked', name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}

export const deviceDocumentPicker: DocumentPicker = {
  readDocument: (maxByteCount) => pickAndRead(maxByteCount).catch(() => ({ status: 'unreadable' })),
};
