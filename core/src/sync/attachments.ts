import type { FileType } from '../files';
import { Refusal } from '../refusal';
import { filesOfItem, type SyncItem } from './items';

/** What is known of a file that this user stored. */
export interface OwnFile {
  type: FileType;
  /** It is, or once was, the user's saved signature. */
  savedSignature: boolean;
}

/** Refuses an item whose files are not the user's own, or not of the kind that it needs. */
export function checkAttachments(item: SyncItem, ownFiles: ReadonlyMap<string, OwnFile>): void {
  const needsPdf = item.entity === 'delivery';
  for (const fileId of filesOfItem(item)) {
    const file = ownFiles.get(fileId);
    if (!file) throw new Refusal('file_missing', `Upload file ${fileId} first`);
    if (needsPdf !== (file.type === 'application/pdf')) {
      throw new Refusal(
        'unsupported_type',
        `File ${fileId} must be ${needsPdf ? 'a PDF' : 'an image'}`,
      );
    }
    if (file.savedSignature && item.entity === 'signature' && item.payload.role !== 'driver') {
      throw new Refusal('live_signature_required', `The ${item.payload.role} must sign live`);
    }
  }
}
