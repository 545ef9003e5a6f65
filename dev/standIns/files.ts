import { delMany, get, keys, set } from 'idb-keyval';
import type { FileType } from '@arriero/core/files';
import type { Files } from '@/services/device/device';
import { switches } from '../phone/handset';

async function read(path: string) {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path);
  if (!bytes) throw new Error(`No file at ${path}`);
  return bytes;
}

const blobOf = async (path: string, type: FileType) => new Blob([await read(path)], { type });

/** The documents folder, in IndexedDB. */
export const files: Files = {
  async write(path, bytes) {
    if (switches().storageFull) throw new Error('ENOSPC (No space left on device)');
    await set(path, bytes);
  },
  read,
  exists: async (path) => (await get(path)) !== undefined,
  async remove(path) {
    const stored = await keys<string>();
    await delMany(stored.filter((key) => `${key}/`.startsWith(`${path}/`)));
  },
  readUri: async (uri) => (await fetch(uri)).bytes(),
  uriOf: async (path, type) => URL.createObjectURL(await blobOf(path, type)),
  uploadPart: blobOf,
};
