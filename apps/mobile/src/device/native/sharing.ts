import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingService } from '../services.ts';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    const file = new File(Paths.cache, name);
    await file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
  printHtml: (html) => printAsync({ html }),
  async copyText(text) {
    await setStringAsync(text);
  },
};
