import type { User } from '@arriero/core/accounts/account';
import type { Note } from '@arriero/core/notes/note';
import type { NoteItem } from '@/services/database/outbox';

export type NoteWrite = Pick<NoteItem, 'op' | 'payload'>;

/** Returns `notes` with the write applied optimistically. Idempotent. */
export function applyNoteWrite(
  notes: Note[],
  { op, payload }: NoteWrite,
  author: Pick<User, 'id' | 'name'>,
): Note[] {
  const { id, consignmentId, text, at } = payload;
  switch (op) {
    case 'create': {
      if (notes.some((note) => note.id === id)) return notes;
      const { id: authorId, name: authorName } = author;
      const note = { id, consignmentId, text, authorId, authorName, createdAt: at, editedAt: null };
      return [...notes, note];
    }
    case 'update':
      return notes.map((note) => (note.id === id ? { ...note, text, editedAt: at } : note));
    case 'delete':
      return notes.filter((note) => note.id !== id);
  }
}
