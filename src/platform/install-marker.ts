import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { InstallMarker } from '@/services/install-marker';

const FILE_NAME = 'install-marker';

function getMarkerFile(): File {
  // On iOS the user can delete files in Documents, and the system can delete files in Caches.
  return Platform.OS === 'ios'
    ? new File(Paths.document.parentDirectory, 'Library', 'Application Support', FILE_NAME)
    : new File(Paths.document, FILE_NAME);
}

export const deviceInstallMarker: InstallMarker = {
  checkExists: async () => getMarkerFile().exists,
  createFile: async () => getMarkerFile().create({ intermediates: true, overwrite: true }),
};
