import Sqlite from 'better-sqlite3';
import type { Connection } from '@/services/database/database';
import type { Files, Secrets } from '@/services/device/device';

/** What a phone keeps when its app is killed: the keystore, the documents folder and SQLite. */
export class PhoneStorage {
  readonly keystore = new Map<string, string>();
  readonly databases = new Map<string, Sqlite.Database>();
  /** By absolute path, as a disk has them. */
  disk = new Map<string, Uint8Array>();
  documentsFolder = '/containers/first/Documents';
  private isFull = false;

  readonly secrets: Secrets = {
    read: async (key) => this.keystore.get(key) ?? null,
    write: async (key, value) => void this.keystore.set(key, value),
    remove: async (key) => void this.keystore.delete(key),
  };

  readonly files: Files = {
    write: async (path, bytes) => {
      if (this.isFull) throw new Error('ENOSPC (No space left on device)');
      this.disk.set(this.absolute(path), bytes);
    },
    read: async (path) => this.readAt(this.absolute(path)),
    readUri: async (uri) => this.readAt(new URL(uri).pathname),
    exists: async (path) => this.disk.has(this.absolute(path)),
    remove: async (path) => this.removeFiles((name) => name.startsWith(this.absolute(path))),
    uriOf: async (path) => `file://${this.absolute(path)}`,
    uploadPart: async (path, type) => new Blob([this.readAt(this.absolute(path))], { type }),
  };

  connect(name: string): Connection {
    const database = this.databases.get(name) ?? new Sqlite(':memory:');
    this.databases.set(name, database);
    const prepared = new Map<string, Sqlite.Statement>();
    let isOpen = true;
    const open = () => {
      if (!isOpen) throw new Error('Access to closed resource');
      return database;
    };
    return {
      exec: async (script) => void open().exec(script),
      async query(text, ...values): Promise<any[]> {
        const statement = (isOpen && prepared.get(text)) || open().prepare(text);
        prepared.set(text, statement);
        if (statement.reader) return statement.all(values);
        statement.run(values);
        return [];
      },
      close: async () => void (isOpen = false),
    };
  }

  /** What SQLite does on opening a database whose process died in a transaction. */
  rollBack(): void {
    for (const database of this.databases.values()) {
      if (database.inTransaction) database.exec('ROLLBACK');
    }
  }

  /** Leaves SQLite no page to grow by, and with `files`, no room for a file either. */
  fillUp({ files }: { files: boolean }): void {
    this.isFull = files;
    this.databases.forEach((database) => database.exec('VACUUM; PRAGMA max_page_count = 1'));
  }

  makeRoom(): void {
    this.isFull = false;
    this.databases.forEach((database) => database.pragma('max_page_count = 1000000'));
  }

  moveDocumentsTo(folder: string): void {
    this.disk = new Map(
      [...this.disk].map(([path, bytes]) => [path.replace(this.documentsFolder, folder), bytes]),
    );
    this.documentsFolder = folder;
  }

  removeFiles(matches: (path: string) => boolean): void {
    [...this.disk.keys()].filter(matches).forEach((path) => this.disk.delete(path));
  }

  private absolute(path: string): string {
    return `${this.documentsFolder}/${path}`;
  }

  private readAt(path: string): Uint8Array {
    const bytes = this.disk.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }
}
