import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingService } from '../services.ts';

/** What iOS rejects with when the user closes the print dialog. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Shared files hold personal data, but Android's receiving app may read one after `shareAsync` has resolved. */
function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    // A business's name can contain a slash.
    const file = new File(getSharedDirectory(), name.replace(/[/\\]/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    await file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles,
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      const isCanceled = error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_CODE;
      if (!isCanceled) throw error;
    }
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
