import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileSystem, PickedFile } from '@/services/file-system';
import { convertUriToPath } from './file-uri';
import { pickDocumentCopies } from './pick-document-copies';

/** On Android `Paths.document` is filesDir, which also holds files that Files must not show. */
const ANDROID_DIRECTORY_NAME = 'documents';

function createDocumentsDirectory(): Directory {
  if (Platform.OS === 'ios') {
    return Paths.document;
  }
  const directory = new Directory(Paths.document, ANDROID_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

async function pickFiles(): Promise<PickedFile[]> {
  const assets = await pickDocumentCopies({ multiple: true });
  return assets.map(({ name, uri }) => ({ name, path: convertUriToPath(uri) }));
}

/** The parts of `FileSystem` that differ by platform. */
export function createDeviceDocuments(): Pick<FileSystem, 'documentsDirectory' | 'pickFiles'> {
  return { documentsDirectory: convertUriToPath(createDocumentsDirectory().uri), pickFiles };
}
