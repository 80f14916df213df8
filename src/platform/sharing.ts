import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Sharing } from '@/services/sharing';
import { convertPathToUri } from './file-uri';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (path) => shareAsync(convertPathToUri(path)),
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
