import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from './device';
import { fileAt } from './files';

export const sharing: Sharing = {
  // The receiver sees the file's own name, so it gets a copy. It may read that copy long after
  // the share sheet has closed, so the copy goes only when the original does.
  async sharePdf(path, fileName) {
    const folder = new Directory(Paths.cache, path);
    folder.create({ intermediates: true, idempotent: true });
    const copy = new File(folder, fileName.replace(/[^\w.-]+/g, '-'));
    await fileAt(path).copy(copy, { overwrite: true });
    await shareAsync(copy.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
