import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './device';

export const fileAt = (path: string) => new File(Paths.document, path);

function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async write(path, bytes) {
    const unfinished = new File(Paths.document, `${path}.part`);
    try {
      unfinished.create({ intermediates: true, overwrite: true });
      unfinished.write(bytes);
      unfinished.moveSync(fileAt(path), { overwrite: true });
    } catch (error) {
      discard(unfinished);
      throw error;
    }
  },
  read: async (path) => fileAt(path).bytes(),
  exists: async (path) => fileAt(path).exists,
  async remove(path) {
    discard(fileAt(path));
    discard(new Directory(Paths.document, path));
    // The copies that were made for sharing.
    discard(new Directory(Paths.cache, path));
  },
  readUri: async (uri) => new File(uri).bytes(),
  uriOf: async (path) => fileAt(path).uri,
  async uploadPart(path, type) {
    const { uri, name } = fileAt(path);
    // React Native's FormData streams a file from its address, where the web's takes a Blob.
    return { uri, name, type } as unknown as Blob;
  },
};
