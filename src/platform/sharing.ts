import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Sharing } from '@/services/sharing';
import { convertPathToUri } from './file-uri';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (path) => shareAsync(convertPathToUri(path)),
  async shareTextFile(fileName, text) {
    // An Android app can read the file after shareAsync resolves, so the next call deletes it.
    const directory = new Directory(Paths.cache, 'shared-text');
    if (directory.exists) {
      directory.delete();
    }
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
