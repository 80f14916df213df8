import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Sharing } from '@/services/sharing';
import { deviceModule } from '../../modules/device/src/device-module';
import { convertPathToUri } from './file-uri';

function getSharedTextDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-text');
}

async function deleteSharedTextFiles(): Promise<void> {
  const directory = getSharedTextDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await (deviceModule.shareText?.(text) ?? Share.share({ message: text }));
  },
  shareFile: (path) => shareAsync(convertPathToUri(path)),
  async shareTextFile(fileName, text) {
    // The receiving app can read the file after shareAsync resolves, so it outlives this call.
    await deleteSharedTextFiles();
    const directory = getSharedTextDirectory();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri);
  },
  deleteSharedTextFiles,
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
