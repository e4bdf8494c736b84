import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Downloads the absolute `url`, which must end in a file extension, and shares the file. */
  shareFile(url: string): Promise<void>;
}

export const deviceSharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(url) {
    const file = await File.downloadFileAsync(url, Paths.cache, { idempotent: true });
    await Sharing.shareAsync(file.uri);
  },
};
