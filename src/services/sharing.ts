import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getSharingDirectory, resolveFile } from './fileLocations';
import { sanitizeFileName } from './fileNames';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  // The share sheet shows the name on disk, so it gets a renamed copy. The copy stays until
  // `deleteTemporaryFiles`, because an Android app may read it after the sheet has closed.
  async shareFile({ path, fileName, mimeType }) {
    const copyId = randomUUID();
    const directory = new Directory(getSharingDirectory(), copyId);
    directory.create({ intermediates: true });
    const copy = new File(directory, copyId);
    await resolveFile(path).copy(copy);
    // Unlike the `File` constructor, `rename` escapes every character that a URI forbids.
    copy.rename(sanitizeFileName(fileName));
    await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
  },
};
