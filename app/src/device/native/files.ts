import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files';

const PDF_FOLDER = 'Record';
// Not the whole cache, which also holds the fonts in use.
const PRIVATE_FOLDERS = [PDF_FOLDER, 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export const files: Files = {
  async openPdf(url, headers) {
    const folder = new Directory(Paths.cache, PDF_FOLDER);
    folder.create({ idempotent: true });
    // One name for all, so that only the last document opened stays on the phone.
    const { uri } = await File.downloadFileAsync(url, new File(folder, 'Furasira.pdf'), {
      headers,
      idempotent: true,
    });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  clear: () =>
    new Promise((resolve) => {
      for (const name of PRIVATE_FOLDERS) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
      }
      resolve();
    }),
};
