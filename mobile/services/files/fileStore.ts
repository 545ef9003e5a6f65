import type { FileType } from '@arriero/core/files';
import { LIMITS } from '@arriero/core/limits';
import { Refusal } from '@arriero/core/refusal';
import type { ApiClient, FileContent } from '@/services/api/apiClient';
import type { Database } from '@/services/database/database';
import {
  findFile,
  isUploaded,
  markUploaded,
  saveFile,
  type FileRecord,
} from '@/services/database/files';
import { forgetUnusedFiles } from '@/services/database/pruning';
import type { Files } from '@/services/device/device';
import { isRefusal } from '@/services/failure';
import type { Runtime } from '@/services/runtime';

export interface OpenFile {
  /** Relative to the documents folder. */
  path: string;
  type: FileType;
  uri: string;
}

// iOS's PDF view and share sheet tell a file's type by its name.
const EXTENSIONS: Record<FileType, string> = {
  'image/png': 'png',
  'image/jpeg': 'jpg',
  'application/pdf': 'pdf',
};

/** One user's signatures, photos and PDFs, each named by the SHA-256 of its bytes. */
export class FileStore {
  constructor(
    private readonly folder: string,
    private readonly disk: Files,
    private readonly database: Database,
    private readonly api: ApiClient,
    private readonly runtime: Runtime,
  ) {}

  /** Resolves to the file's id, once the bytes on disk are known to have that hash. */
  async store(bytes: Uint8Array, type: FileType): Promise<string> {
    if (bytes.length > LIMITS.fileBytes) {
      throw new Refusal('too_large', `A file takes at most ${LIMITS.fileBytes} bytes`);
    }
    const id = await this.runtime.sha256(bytes);
    await this.keep({ id, type, size: bytes.length }, bytes);
    return id;
  }

  /** Downloads a file that is not on the phone, and refuses bytes whose hash is not its id. */
  async fetch(id: string): Promise<FileRecord> {
    const known = await this.database.read((sql) => findFile(sql, id));
    if (known && (await this.disk.exists(this.pathOf(known)))) return known;
    const { bytes, type } = await this.api.download(id);
    await this.checkHash(id, bytes);
    const file = { id, type, size: bytes.length };
    await this.keep(file, bytes);
    return file;
  }

  async open(id: string): Promise<OpenFile> {
    const file = await this.fetch(id);
    const path = this.pathOf(file);
    return { path, type: file.type, uri: await this.disk.uriOf(path, file.type) };
  }

  async read(id: string): Promise<FileContent> {
    const file = await this.fetch(id);
    return { bytes: await this.disk.read(this.pathOf(file)), type: file.type };
  }

  async upload(id: string): Promise<void> {
    if (await this.database.read((sql) => isUploaded(sql, id))) return;
    // One that is not here may be on the server already, as a receipt from another phone is.
    const file = await this.fetch(id).catch((error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
      throw new Refusal('file_missing', `File ${id} is no longer on this phone`);
    });
    const part = await this.disk.uploadPart(this.pathOf(file), file.type);
    if ((await this.api.upload(part, file.size)) !== id) {
      throw new Refusal('hash_mismatch', `File ${id} has changed since it was stored`);
    }
    await this.database.write((tx) => markUploaded(tx, id));
  }

  removeUnused(): Promise<void> {
    return this.database.write(async (tx) => {
      for (const file of await forgetUnusedFiles(tx, this.runtime.now())) {
        await this.disk.remove(this.pathOf(file));
      }
    });
  }

  removeAll(): Promise<void> {
    return this.disk.remove(this.folder);
  }

  private pathOf({ id, type }: FileRecord): string {
    return `${this.folder}/${id}.${EXTENSIONS[type]}`;
  }

  private async keep(file: FileRecord, bytes: Uint8Array): Promise<void> {
    const path = this.pathOf(file);
    await this.disk.write(path, bytes);
    await this.checkHash(file.id, await this.disk.read(path));
    await this.database.write((tx) => saveFile(tx, file, this.runtime.now()));
  }

  private async checkHash(id: string, bytes: Uint8Array): Promise<void> {
    if ((await this.runtime.sha256(bytes)) !== id) {
      throw new Refusal('hash_mismatch', `The bytes of file ${id} have another hash`);
    }
  }
}
